const BYTES_PER_MEGABYTE = 1024 ** 2;

/**
 * The server refuses an oversized file only after the whole upload, so the app checks first. A file
 * of unknown size is left to the server.
 */
export function exceedsMegabytes(byteCount: number | null, maxMegabytes: number): boolean {
  return byteCount !== null && byteCount > maxMegabytes * BYTES_PER_MEGABYTE;
}
