/** A path relative to the API's base URL. A new photo has a new id, so the path can be cached forever. */
export function getPhotoUrl(photoId: string | null): string | null {
  return photoId && `/photos/${photoId}`;
}
