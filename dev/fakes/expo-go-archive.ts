// NOT_BUILT
export function createExpoGoArchive(): object {
  return {};
}
