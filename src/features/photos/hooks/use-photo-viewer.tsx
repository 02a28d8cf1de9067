import { usePresentOverlay } from '@/components/overlay/OverlayProvider';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { isImageEdited } from '@/domain/image-edit';
import type { Photo, PhotoOwner } from '@/domain/photo';
import { useAction } from '@/hooks/use-action';
import { deleteStoredPhoto } from '@/operations/capture-photo';
import { getPhotoPath } from '@/operations/photo-paths';
import { savePhoto } from '@/operations/save-photo';
import { useAppContext } from '@/providers/app-context';
import { CropOverlay, type CropResult } from '../components/CropOverlay';
import { PhotoViewer, type ViewerRequest } from '../components/PhotoViewer';
import { PHOTO_LABELS } from '../photo-labels';
import type { PhotoCapture } from './use-photo-capture';

/** Returns a function that opens the viewer on one of photos, and carries out its actions. */
export function usePhotoViewer(
  owner: PhotoOwner,
  capturePhoto: PhotoCapture['capturePhoto'],
): (photos: Photo[], initialPhoto: Photo) => void {
  const context = useAppContext();
  const presentOverlay = usePresentOverlay();
  const { requestConfirmation, showMenu } = useDialogs();

  const cropPhoto = useAction(async (photo: Photo) => {
    const edit = await presentOverlay<CropResult>((close) => (
      <CropOverlay photo={photo} cancelLabel="Cancel" onClose={close} />
    ));
    if (edit === null || edit === 'cancelled' || !isImageEdited(edit)) return;
    const uri = context.services.files.getUri(getPhotoPath(context, photo.id));
    await savePhoto(context, owner, { ...photo, uri }, { edit, replacedPhotoIds: [photo.id] });
  }, "Couldn't crop the photo.");

  const deletePhoto = useAction(async (photo: Photo) => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this photo?',
      message: "It will be removed from this device and left out of reports. This can't be undone.",
      confirmLabel: 'Delete photo',
      isDestructive: true,
    });
    if (isConfirmed) await deleteStoredPhoto(context, photo.id);
  }, "Couldn't delete the photo.");

  function showReplaceMenu({ id }: Photo): void {
    showMenu({
      title: 'Replace photo',
      items: [
        { label: 'Use camera', icon: 'camera-outline', onPress: () => capturePhoto('camera', id) },
        {
          label: 'Choose from photo library',
          icon: 'images-outline',
          onPress: () => capturePhoto('library', id),
        },
      ],
    });
  }

  const handlers = { crop: cropPhoto.run, replace: showReplaceMenu, delete: deletePhoto.run };
  return (photos, initialPhoto) => {
    void presentOverlay<ViewerRequest>((close) => (
      <PhotoViewer
        itemLabel={PHOTO_LABELS[owner.kind].item}
        photos={photos}
        initialPhoto={initialPhoto}
        onClose={close}
      />
    )).then((request) => request && handlers[request.action](request.photo));
  };
}
