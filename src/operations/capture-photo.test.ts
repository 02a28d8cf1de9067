import { listPhotos } from '@/database/photos';
import { NO_IMAGE_EDIT } from '@/domain/image-edit';
import { openTestContext, type TestContext } from '../../test/test-services';
import { acceptCapture, captureImage, discardCapture, storeCapture } from './capture-photo';

const OWNER = { kind: 'expense', id: 'owner' } as const;
const TOP_QUARTER = { rotationDegrees: 0, crop: { left: 0, top: 0, right: 1, bottom: 0.25 } };

async function pickAndStore(context: TestContext, replacedPhotoId?: string) {
  const capture = await captureImage(context, { owner: OWNER, replacedPhotoId }, 'library');
  if (!capture) throw new Error('captureImage returned null');
  return storeCapture(context, capture);
}

function readPhotos(context: TestContext) {
  return context.database.read((reader) => listPhotos(reader, OWNER.id));
}

it('stores the whole image at 1600 px before the crop', async () => {
  const context = await openTestContext();
  await pickAndStore(context);

  expect(await readPhotos(context)).toMatchObject([{ width: 1200, height: 1600 }]);
});

it('crops the full-resolution original, not the stored copy', async () => {
  const context = await openTestContext();
  await acceptCapture(context, await pickAndStore(context), TOP_QUARTER);

  expect(await readPhotos(context)).toMatchObject([{ width: 1600, height: 533 }]);
});

it('leaves only the cropped image and its thumbnail in storage', async () => {
  const context = await openTestContext();
  await acceptCapture(context, await pickAndStore(context), TOP_QUARTER);

  expect(context.services.files.contents.size).toBe(2);
});

it('leaves no file of a discarded capture', async () => {
  const context = await openTestContext();
  await discardCapture(context, await pickAndStore(context));

  expect(context.services.files.contents.size).toBe(0);
});

describe.each([
  ['an uncropped', NO_IMAGE_EDIT],
  ['a cropped', TOP_QUARTER],
])('%s replacement', (_description, edit) => {
  async function replaceFirstPage() {
    const context = await openTestContext();
    const first = await pickAndStore(context);
    const second = await pickAndStore(context);
    await acceptCapture(context, await pickAndStore(context, first.photo.id), edit);
    return { context, firstId: first.photo.id, secondId: second.photo.id };
  }

  it('takes the page position of the replaced photo', async () => {
    const { context, firstId, secondId } = await replaceFirstPage();

    const photoIds = (await readPhotos(context)).map((photo) => photo.id);
    expect(photoIds).toEqual([expect.not.stringMatching(firstId), secondId]);
  });

  it('deletes the files of the replaced photo', async () => {
    const { context } = await replaceFirstPage();

    expect(context.services.files.listPaths(context.photoDirectory)).toHaveLength(4);
  });
});

it('keeps the replaced photo when its replacement is discarded', async () => {
  const context = await openTestContext();
  const { photo } = await pickAndStore(context);
  await discardCapture(context, await pickAndStore(context, photo.id));

  expect(await readPhotos(context)).toEqual([photo]);
});

it('keeps the whole image when the cropped one cannot be stored', async () => {
  const context = await openTestContext();
  const capture = await pickAndStore(context);
  jest.spyOn(context.services.files, 'importFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(acceptCapture(context, capture, TOP_QUARTER)).rejects.toThrow('ENOSPC');
  expect(await readPhotos(context)).toEqual([capture.photo]);
});
