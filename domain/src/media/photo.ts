export type PhotoPurpose = 'visit' | 'avatar' | 'claimProof';
export type PhotoSize = 'full' | 'thumbnail';

export interface PhotoReference {
  /** Random; it reveals neither the uploader nor the time. */
  id: string;
  width: number;
  height: number;
}
