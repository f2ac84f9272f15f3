import type { StoredPhoto } from '@field-repair/client';

export type PhotoSource = 'camera' | 'gallery';

/** A picture as the picker gave it: any size, any format, perhaps with its GPS position. */
export interface PhotoPick {
  uri: string;
  /** Upright; missing where the picker does not say. */
  width?: number;
  height?: number;
  mimeType?: string;
  /** In a browser only. */
  file?: Blob;
}

/** Cancelling gives no picks. A gallery may ignore the limit, and give more than there is room for. */
export type Picked =
  { ok: true; picks: PhotoPick[] } | { ok: false; code: 'permission_denied' | 'unavailable' };

export type Prepared =
  { ok: true; photo: StoredPhoto } | { ok: false; code: 'unreadable' | 'storage_full' };

export function photoPath(id: string): string {
  return `photos/${id}.jpg`;
}
