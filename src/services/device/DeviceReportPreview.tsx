// NOT_BUILT
export function DeviceReportPreview(): null {
  return null;
}
