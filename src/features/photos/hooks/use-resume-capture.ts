import { useEffect, useEffectEvent } from 'react';
import { useAction } from '@/hooks/use-action';
import { takeInterruptedCapture } from '@/operations/capture-photo';
import { useAppContext } from '@/providers/app-context';
import { useCaptureReview } from './use-capture-review';

/** At launch, continues a capture during which Android ended the app. */
export function useResumeCapture(): void {
  const context = useAppContext();
  const review = useCaptureReview();
  const resume = useAction(async () => {
    const capture = await takeInterruptedCapture(context);
    if (capture) review.run(capture);
  }, "Couldn't check for a photo in progress.");

  const resumeCapture = useEffectEvent(resume.run);
  useEffect(() => resumeCapture(), []);
}
