export const PHOTO_PURPOSES = ['visit', 'avatar', 'claimProof'] as const;
export type PhotoPurpose = (typeof PHOTO_PURPOSES)[number];

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export interface ImageDimensions {
  width: number;
  height: number;
}

export interface PhotoReference extends ImageDimensions {
  /** Random; it reveals neither the uploader nor the time. */
  id: string;
}
