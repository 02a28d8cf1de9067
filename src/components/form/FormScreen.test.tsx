import { fireEvent, screen } from '@testing-library/react-native';
import { listDraftsByKind, saveDraft } from '@/database/form-drafts';
import { findPilot, savePilot } from '@/database/people';
import { renderApp, settleApp } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';

const PILOT = { id: 'pilot', name: 'Sam Reyes', certificateNumber: '', role: 'Both' } as const;

async function renderPilotEditor(draftValues: { name: string }) {
  const app = await renderApp({
    seed: async (transaction) => {
      await savePilot(transaction, PILOT);
      const draft = { kind: 'pilot', recordId: PILOT.id, parentId: null, title: 'Pilot' } as const;
      await saveDraft(transaction, draft, draftValues);
    },
    getRoutes: () => [{ name: 'PilotEditor', params: { pilotId: PILOT.id } }],
  });
  await screen.findByLabelText('Name');
  return {
    getName: async () => (await app.read((reader) => findPilot(reader, PILOT.id)))?.name,
    listDrafts: () => app.read((reader) => listDraftsByKind(reader, 'pilot')),
  };
}

/** A sheet dismisses the keyboard, which blurs the focused field. */
async function openDiscardConfirmation() {
  const field = screen.getByLabelText('Name');
  await pressButton('Discard');
  fireEvent(field, 'blur');
  await settleApp();
}

it('does not write a discarded entry when its confirmation blurs the field', async () => {
  const { getName } = await renderPilotEditor({ name: 'Sam Rey' });
  await openDiscardConfirmation();
  await pressButton('Discard entry');
  expect(await getName()).toBe('Sam Reyes');
});

it('saves again after Discard is cancelled', async () => {
  const { getName } = await renderPilotEditor({ name: 'Sam Rey' });
  await openDiscardConfirmation();
  await pressButton('Cancel');
  await fillField('Name', 'Sam Rey-Lee');
  expect(await getName()).toBe('Sam Rey-Lee');
});

it('deletes a restored draft that equals its record', async () => {
  const { listDrafts } = await renderPilotEditor({ name: 'Sam Reyes' });
  await pressButton('Done');
  expect(await listDrafts()).toEqual([]);
});
