import type { ArchiveService } from '@/services/archive';
import { getDeviceFile, prepareDestination } from '@/services/device/file-storage';
import { FakeArchive } from './FakeArchive';

/** Reads and writes the phone's files, so its backups also open in a native build. */
export function createExpoGoArchive(): ArchiveService {
  return new FakeArchive({
    readBytes: (path) => getDeviceFile(path).bytes(),
    writeBytes: async (path, bytes) => prepareDestination(path).write(bytes),
  });
}
