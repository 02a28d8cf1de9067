import { deleteExpense, findExpense } from '@/database/expenses';
import { insertExpenseFixture } from '../../dev/fixtures';
import { openTestContext, type TestContext } from '../../test/test-services';
import { deleteExpenseWithUndo, undoExpenseDeletion } from './delete-expense';
import { deleteUnusedPhotoFiles } from './photo-cleanup';
import { savePhoto } from './save-photo';

const OWNER = { kind: 'expense', id: 'expense' } as const;
const IMAGE = { uri: 'file:///cache/source.jpg', width: 3000, height: 4000 };

async function openContextWithReceipt() {
  const context = await openTestContext();
  await context.database.write((transaction) =>
    insertExpenseFixture(transaction, { id: OWNER.id }),
  );
  await savePhoto(context, OWNER, IMAGE);
  return context;
}

function countPhotoFiles(context: TestContext) {
  return context.services.files.listPaths(context.photoDirectory).length;
}

/** A new process has the same files and a new Services object. */
function simulateRestart(context: TestContext) {
  return openTestContext({ ...context.services });
}

/** Starts a save and holds it between its two files. */
async function startBlockedSave(context: TestContext) {
  const { files } = context.services;
  const importFile = files.importFile.bind(files);
  let result!: Promise<unknown>;
  const resumeSave = await new Promise<() => void>((reportBlocked) => {
    jest.spyOn(files, 'importFile').mockImplementationOnce(async (uri, path) => {
      await importFile(uri, path);
      await new Promise<void>((resolve) => reportBlocked(resolve));
    });
    result = savePhoto(context, OWNER, IMAGE);
  });
  return { resumeSave, result };
}

it('keeps the files of a stored photo', async () => {
  const context = await openContextWithReceipt();
  await deleteUnusedPhotoFiles(context);

  expect(countPhotoFiles(context)).toBe(2);
});

it('deletes the files of a deleted expense', async () => {
  const context = await openContextWithReceipt();
  await context.database.write((transaction) => deleteExpense(transaction, OWNER.id));
  await deleteUnusedPhotoFiles(context);

  expect(countPhotoFiles(context)).toBe(0);
});

it('keeps the files of a save in progress', async () => {
  const context = await openTestContext();
  const { resumeSave, result } = await startBlockedSave(context);
  await deleteUnusedPhotoFiles(context);
  resumeSave();
  await result;

  expect(countPhotoFiles(context)).toBe(2);
});

it('keeps the files of a save in progress on another Database', async () => {
  const context = await openTestContext();
  const { resumeSave, result } = await startBlockedSave(context);
  await deleteUnusedPhotoFiles(await openTestContext(context.services));
  resumeSave();
  await result;

  expect(countPhotoFiles(context)).toBe(2);
});

it('deletes the files of an interrupted save after a restart', async () => {
  const context = await openTestContext();
  await startBlockedSave(context);
  await deleteUnusedPhotoFiles(await simulateRestart(context));

  expect(countPhotoFiles(context)).toBe(0);
});

it('resolves when a file cannot be deleted, and deletes it on the next call', async () => {
  const context = await openContextWithReceipt();
  await context.database.write((transaction) => deleteExpense(transaction, OWNER.id));
  jest.spyOn(context.services.files, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
  await deleteUnusedPhotoFiles(context);
  await deleteUnusedPhotoFiles(context);

  expect(countPhotoFiles(context)).toBe(0);
});

describe('deleteExpenseWithUndo', () => {
  it('keeps the receipt files while Undo is possible', async () => {
    const context = await openContextWithReceipt();
    await Promise.all([deleteExpenseWithUndo(context, OWNER.id), deleteUnusedPhotoFiles(context)]);

    expect(countPhotoFiles(context)).toBe(2);
  });

  it('lets cleanup delete the receipt files after 60 seconds', async () => {
    const context = await openContextWithReceipt();
    await deleteExpenseWithUndo(context, OWNER.id);
    context.services.clock.now += 60_000;
    await deleteUnusedPhotoFiles(context);

    expect(countPhotoFiles(context)).toBe(0);
  });

  it('restores an identical expense with its receipt on Undo', async () => {
    const context = await openContextWithReceipt();
    const expected = await context.database.read((reader) => findExpense(reader, OWNER.id));
    await undoExpenseDeletion(context, await deleteExpenseWithUndo(context, OWNER.id));

    expect(await context.database.read((reader) => findExpense(reader, OWNER.id))).toEqual(
      expected,
    );
  });

  it('keeps the receipt files after Undo, also across a restart', async () => {
    const context = await openContextWithReceipt();
    await undoExpenseDeletion(context, await deleteExpenseWithUndo(context, OWNER.id));
    await deleteUnusedPhotoFiles(await simulateRestart(context));

    expect(countPhotoFiles(context)).toBe(2);
  });
});
