import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { listDraftsByKind } from '@/database/form-drafts';
import { listPhotos } from '@/database/photos';
import { getPhotoPath } from '@/operations/photo-paths';
import { savePhoto } from '@/operations/save-photo';
import { insertExpenseFixture } from '../../../../dev/fixtures';
import { renderApp } from '../../../../test/render-app';
import { pressButton, pressTab } from '../../../../test/user-actions';

const OWNER = { kind: 'expense', id: 'expense' } as const;
const IMAGE = { uri: 'file:///cache/source.jpg', width: 600, height: 800 };
const ROUTE = { name: 'ExpenseEditor', params: { expenseId: OWNER.id, tripId: null } } as const;

function renderNewExpense() {
  return renderApp({ getRoutes: () => [ROUTE] });
}

function renderStoredReceipt({ isFileMissing = false } = {}) {
  return renderApp({
    seed: (transaction) => insertExpenseFixture(transaction, { id: OWNER.id, isPaperKept: true }),
    prepare: async (context) => {
      const photo = await savePhoto(context, OWNER, IMAGE);
      if (isFileMissing) await context.services.files.deleteFile(getPhotoPath(context, photo.id));
    },
    getRoutes: () => [ROUTE],
  });
}

function readPhotos(app: Pick<Awaited<ReturnType<typeof renderNewExpense>>, 'read'>) {
  return app.read((reader) => listPhotos(reader, OWNER.id));
}

async function layOutOverlay() {
  fireEvent(await screen.findByTestId('photo-overlay-content'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
}

it('lists a receipt that was taken before the amount as Unfinished', async () => {
  await renderNewExpense();
  await pressButton('Capture receipt');
  await pressButton('Use photo');
  await pressButton('Yes');
  await pressButton('Back');
  await pressTab('Expenses');
  await pressButton('Expense, unfinished');

  expect(await screen.findByRole('button', { name: 'Receipt page 1' })).toBeVisible();
});

describe('on a blank new expense', () => {
  function readDrafts(app: Awaited<ReturnType<typeof renderNewExpense>>) {
    return app.read((reader) => listDraftsByKind(reader, 'expense'));
  }

  it('leaves no draft when the camera is cancelled', async () => {
    const app = await renderNewExpense();
    app.services.imagePicker.outcome = 'cancelled';
    await pressButton('Capture receipt');

    expect(await readDrafts(app)).toEqual([]);
  });

  it('leaves no draft when the photo is discarded on the crop screen', async () => {
    const app = await renderNewExpense();
    await pressButton('Capture receipt');
    await pressButton('Discard photo');

    expect(await readDrafts(app)).toEqual([]);
  });

  it('keeps the draft that holds a first page when the second capture is cancelled', async () => {
    const app = await renderNewExpense();
    await pressButton('Capture receipt');
    await pressButton('Use photo');
    await pressButton('Close');
    app.services.imagePicker.outcome = 'cancelled';
    await pressButton('Add page');

    expect(await readDrafts(app)).toHaveLength(1);
  });
});

it('keeps the photo when the app ends on the crop screen', async () => {
  const app = await renderNewExpense();
  await pressButton('Capture receipt');
  await screen.findByRole('button', { name: 'Use photo' });
  await app.restart();

  expect(await screen.findByRole('button', { name: 'Receipt page 1' })).toBeVisible();
});

it('recovers the photo that Android holds after ending the app behind the camera', async () => {
  const app = await renderNewExpense();
  app.services.imagePicker.outcome = 'killed';
  await pressButton('Capture receipt');
  await app.restart();

  expect(await readPhotos(app)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

it('does not ask about the paper receipt when the photo cannot be stored', async () => {
  const app = await renderNewExpense();
  jest.spyOn(app.services.files, 'importFile').mockRejectedValue(new Error('EIO'));
  await pressButton('Capture receipt');
  await screen.findByText("Couldn't save the photo.");

  expect(screen.queryByText('Keep paper receipt?')).toBeNull();
});

it('retries a failed save without opening the camera again', async () => {
  const app = await renderNewExpense();
  jest.spyOn(app.services.files, 'importFile').mockRejectedValueOnce(new Error('EIO'));
  await pressButton('Capture receipt');
  await pressButton('Retry');
  await pressButton('Use photo');

  expect(await readPhotos(app)).toHaveLength(1);
  expect(app.services.imagePicker.openedSources).toEqual(['camera']);
});

it('stores a rotated photo', async () => {
  const app = await renderNewExpense();
  await pressButton('Capture receipt');
  await pressButton('Rotate');
  await pressButton('Use photo');

  expect(await readPhotos(app)).toMatchObject([{ width: 1600, height: 1200 }]);
});

it('crops through the accessibility action of an edge', async () => {
  const app = await renderStoredReceipt();
  await pressButton('Receipt page 1');
  await pressButton('Crop');
  await layOutOverlay();
  fireEvent(await screen.findByRole('slider', { name: 'Crop left edge' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await pressButton('Use photo');

  expect(await readPhotos(app)).toMatchObject([{ width: 570, height: 800 }]);
});

it('adds a second page after the first', async () => {
  const app = await renderStoredReceipt();
  await pressButton('Add page');
  await pressButton('Use photo');

  expect(await readPhotos(app)).toMatchObject([{ width: 600 }, { width: 1200 }]);
});

it('replaces a page from the viewer', async () => {
  const app = await renderStoredReceipt();
  await pressButton('Receipt page 1');
  await pressButton('Replace');
  await pressButton('Use camera');
  await pressButton('Use photo');

  expect(await readPhotos(app)).toMatchObject([{ width: 1200 }]);
});

it('deletes the files of a page that is deleted in the viewer', async () => {
  const app = await renderStoredReceipt();
  await pressButton('Receipt page 1');
  await layOutOverlay();
  await pressButton('Delete');
  await pressButton('Delete photo');

  expect(app.services.files.listPaths('documents')).not.toContainEqual(
    expect.stringMatching(/\.jpg$/),
  );
});

it('shows a photo whose file is gone as missing', async () => {
  await renderStoredReceipt({ isFileMissing: true });

  expect(await screen.findByText('Photo missing')).toBeVisible();
});
