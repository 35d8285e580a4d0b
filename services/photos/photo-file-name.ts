export const PHOTO_SIZES = ["full", "thumbnail"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export function getPhotoFileName(accountKey: string, photoId: string, size: PhotoSize): string {
  return `${accountKey}.${photoId}.${size}.jpg`;
}
