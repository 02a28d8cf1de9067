import { useDialogs } from '@/components/overlay/use-dialogs';
import { listPhotos } from '@/database/photos';
import type { PhotoOwner } from '@/domain/photo';
import { useAction } from '@/hooks/use-action';
import { captureImage } from '@/operations/capture-photo';
import { useAppContext } from '@/providers/app-context';
import type { ImageSource } from '@/services/image-picker';
import { PHOTO_LABELS } from '../photo-labels';
import { useCaptureReview } from './use-capture-review';

export type PhotoCaptureOptions = {
  owner: PhotoOwner;
  /** Called before the camera opens. Pass form.markEdited. False stops the capture. */
  onBeforeCapture(): Promise<boolean>;
  /** Called once a new photo is stored and cropped. */
  onPhotoStored?(): void;
  /** Called when a cancelled capture leaves owner without photos. Pass form.unmarkEdited. */
  onLeftEmpty?(): void;
};

export type PhotoCapture = {
  capturePhoto(source: ImageSource, replacedPhotoId?: string): void;
  isPending: boolean;
};

export function usePhotoCapture(options: PhotoCaptureOptions): PhotoCapture {
  const { owner, onBeforeCapture, onPhotoStored, onLeftEmpty } = options;
  const context = useAppContext();
  const { showMenu } = useDialogs();

  async function handleCancel(): Promise<void> {
    const photos = await context.database.read((reader) => listPhotos(reader, owner.id));
    if (photos.length === 0) onLeftEmpty?.();
  }

  const review = useCaptureReview({ onAccepted: onPhotoStored, onDiscarded: handleCancel });
  const openSettings = useAction(context.services.openSystemSettings, "Couldn't open Settings.");

  const openPicker = useAction(async (source: ImageSource, replacedPhotoId?: string) => {
    if (!(await onBeforeCapture())) return;
    const capture = await captureImage(context, { owner, replacedPhotoId }, source);
    if (capture) review.run(capture);
    else await handleCancel();
  }, "Couldn't get the photo.");

  const openCamera = useAction(async (replacedPhotoId?: string) => {
    if (await context.services.imagePicker.requestCameraPermission()) {
      openPicker.run('camera', replacedPhotoId);
      return;
    }
    showMenu({
      title: 'Camera access is off',
      message: `${PHOTO_LABELS[owner.kind].cameraPurpose} Allow it in Settings, or use a photo you already have.`,
      items: [
        {
          label: 'Choose from photo library',
          icon: 'images-outline',
          onPress: () => openPicker.run('library', replacedPhotoId),
        },
        { label: 'Open Settings', icon: 'settings-outline', onPress: openSettings.run },
      ],
    });
  }, "Couldn't open the camera.");

  return {
    capturePhoto: (source, replacedPhotoId) =>
      source === 'camera'
        ? openCamera.run(replacedPhotoId)
        : openPicker.run(source, replacedPhotoId),
    isPending: openPicker.isPending || review.isPending,
  };
}
