/** Relative to the API address, so it stays valid behind any host name. */
export function getMediaPath(mediaId: string): string;
export function getMediaPath(mediaId: string | null): string | null;
export function getMediaPath(mediaId: string | null): string | null {
  return mediaId && `/media/${mediaId}`;
}
