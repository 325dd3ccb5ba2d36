const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_MEGABYTES = 0.1;

/** Returns "4.2 MB", at least "0.1 MB" for any content, and "0 MB" for none. */
export function formatMegabytes(byteCount: number): string {
  if (byteCount === 0) return '0 MB';
  return `${Math.max(MIN_MEGABYTES, byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}
