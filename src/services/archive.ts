// NOT_BUILT
export type ArchiveService = object;
