/** Gives "48 KB" or "0.6 MB", in the decimal units that phones show. */
export function formatFileSize(byteCount: number): string {
  if (byteCount < 100_000) return `${Math.ceil(byteCount / 1000)} KB`;
  return `${(byteCount / 1_000_000).toFixed(1)} MB`;
}
