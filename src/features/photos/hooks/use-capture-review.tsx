import { usePresentOverlay } from '@/components/overlay/OverlayProvider';
import { NO_IMAGE_EDIT } from '@/domain/image-edit';
import { type Action, useAction } from '@/hooks/use-action';
import {
  acceptCapture,
  type Capture,
  discardCapture,
  storeCapture,
  type StoredCapture,
} from '@/operations/capture-photo';
import { useAppContext } from '@/providers/app-context';
import { CropOverlay, type CropResult } from '../components/CropOverlay';

type Callbacks = { onAccepted?(): void; onDiscarded?(): Promise<void> };

/**
 * Stores a capture, shows the crop screen and applies its result. Each step is its own action, so
 * that Retry repeats only the step that failed, with the same image.
 */
export function useCaptureReview({ onAccepted, onDiscarded }: Callbacks = {}): Action<[Capture]> {
  const context = useAppContext();
  const presentOverlay = usePresentOverlay();

  const finish = useAction(async (capture: StoredCapture, result: CropResult) => {
    if (result === 'cancelled') {
      await discardCapture(context, capture);
      await onDiscarded?.();
    } else {
      await acceptCapture(context, capture, result);
      onAccepted?.();
    }
  }, "Couldn't change the photo. It is saved as you took it.");

  const review = useAction(async (capture: Capture) => {
    const stored = await storeCapture(context, capture);
    const result = await presentOverlay<CropResult>((close) => (
      <CropOverlay photo={stored.photo} cancelLabel="Discard photo" onClose={close} />
    ));
    // Android's back button dismisses the overlay with null, which must not lose the photo.
    finish.run(stored, result ?? NO_IMAGE_EDIT);
  }, "Couldn't save the photo.");

  return { run: review.run, isPending: review.isPending || finish.isPending };
}
