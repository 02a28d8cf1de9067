import { useEffect } from 'react';
import { deleteUnusedPhotoFiles } from '@/operations/photo-cleanup';
import { useAppContext } from '@/providers/app-context';

const CLEANUP_INTERVAL_MS = 30_000;

/** Deletes unused photo files at launch, and then periodically, as their Undo expires. */
export function usePhotoCleanup(): void {
  const context = useAppContext();
  useEffect(() => {
    void deleteUnusedPhotoFiles(context);
    const timer = setInterval(() => void deleteUnusedPhotoFiles(context), CLEANUP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [context]);
}
