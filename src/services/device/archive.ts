// NOT_BUILT
import type { ArchiveService } from '../archive';

export function createDeviceArchive(): ArchiveService {
  return {} as ArchiveService;
}
