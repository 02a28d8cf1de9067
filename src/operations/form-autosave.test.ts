import * as yup from 'yup';
import { getAppState, saveAppState } from '@/database/app-state';
import { getDraftValues } from '@/database/form-drafts';
import { openTestContext } from '../../test/test-services';
import { createFormAutosave } from './form-autosave';

const KEY = { kind: 'pilot', recordId: 'record' } as const;

async function createHarness({ isStored = true, requiresDone = false } = {}) {
  const { database } = await openTestContext();
  const initialValues = { name: 'Sam', company: 'Northfield' };
  const state = { values: initialValues, error: null as unknown, isFailing: false, writeCount: 0 };
  const autosave = createFormAutosave({
    database,
    source: { ...KEY, values: initialValues, isStored, draftValues: null },
    getValues: () => state.values,
    onErrorChange: (error) => (state.error = error),
    rules: {
      createSchema: () => yup.object({ name: yup.string().required() }),
      describeDraft: () => ({ title: 'Pilot', parentId: null }),
      requiresDone: () => requiresDone,
      write: async (transaction, { name }) => {
        if (state.isFailing) throw new Error('disk I/O error');
        state.writeCount += 1;
        await saveAppState(transaction, 'name', name);
      },
    },
  });
  return {
    autosave,
    state,
    typeName: (name: string) => {
      state.values = { ...state.values, name };
      return autosave.saveDraft();
    },
    getDraft: () => database.read((reader) => getDraftValues(reader, KEY)),
    getRecord: () => database.read((reader) => getAppState(reader, 'name')),
  };
}

it('keeps only the changed fields in the draft of a stored record', async () => {
  const { typeName, getDraft } = await createHarness();
  await typeName('Lee');
  expect(await getDraft()).toEqual({ name: 'Lee' });
});

it('keeps every field in the draft of a new record', async () => {
  const { typeName, getDraft } = await createHarness({ isStored: false });
  await typeName('Lee');
  expect(await getDraft()).toEqual({ name: 'Lee', company: 'Northfield' });
});

it('does not write the record on a keystroke', async () => {
  const { typeName, getRecord } = await createHarness();
  await typeName('Le');
  expect(await getRecord()).toBeNull();
});

it('deletes the draft when the input returns to the stored values', async () => {
  const { typeName, getDraft } = await createHarness();
  await typeName('Lee');
  await typeName('Sam');
  expect(await getDraft()).toBeNull();
});

it('deletes the draft when the record is written', async () => {
  const { autosave, typeName, getDraft } = await createHarness();
  await typeName('Lee');
  await autosave.writeRecord('automatic');
  expect(await getDraft()).toBeNull();
});

it('does not write invalid values on Done', async () => {
  const { autosave, typeName } = await createHarness();
  await typeName('');
  expect(await autosave.writeRecord('done')).toBe(false);
});

it('writes once when blur and Done follow each other', async () => {
  const { autosave, state, typeName } = await createHarness();
  await typeName('Lee');
  await Promise.all([autosave.writeRecord('automatic'), autosave.writeRecord('done')]);
  expect(state.writeCount).toBe(1);
});

it('keeps a keystroke that arrives during a write as a draft', async () => {
  const { autosave, typeName, getDraft } = await createHarness();
  await typeName('Lee');
  await Promise.all([autosave.writeRecord('automatic'), typeName('Sam')]);
  expect(await getDraft()).toEqual({ name: 'Sam' });
});

it('keeps the draft when the write fails', async () => {
  const { autosave, state, typeName, getDraft } = await createHarness();
  await typeName('Lee');
  state.isFailing = true;
  await autosave.writeRecord('automatic');
  expect(await getDraft()).toEqual({ name: 'Lee' });
});

it('keeps reporting a failed write while later drafts succeed', async () => {
  const { autosave, state, typeName } = await createHarness();
  await typeName('Lee');
  state.isFailing = true;
  await autosave.writeRecord('automatic');
  await typeName('Lee B');
  expect(state.error).toEqual(new Error('disk I/O error'));
});

it('repeats a failed Done on retry', async () => {
  const { autosave, state, typeName, getRecord } = await createHarness({ requiresDone: true });
  await typeName('Lee');
  state.isFailing = true;
  await autosave.writeRecord('done');
  state.isFailing = false;
  await autosave.retryWrites();
  expect(await getRecord()).toBe('Lee');
});

it('writes nothing after discard', async () => {
  const { autosave, typeName, getRecord } = await createHarness();
  await typeName('Lee');
  await autosave.discard();
  await autosave.writeRecord('automatic');
  expect(await getRecord()).toBeNull();
});

it('leaves no draft when one is requested during a write of the same values', async () => {
  const { autosave, typeName, getDraft } = await createHarness();
  await typeName('Lee');
  await Promise.all([autosave.writeRecord('automatic'), autosave.saveDraft()]);
  expect(await getDraft()).toBeNull();
});

it('keeps a draft that is requested during a write that fails', async () => {
  const { autosave, state, getDraft } = await createHarness();
  state.values = { ...state.values, name: 'Lee' };
  state.isFailing = true;
  await Promise.all([autosave.writeRecord('automatic'), autosave.saveDraft()]);
  expect(await getDraft()).toEqual({ name: 'Lee' });
});
