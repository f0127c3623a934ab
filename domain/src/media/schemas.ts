import { object, string, type InferType } from 'yup';
import { idSchema } from '../common';
import { PHOTO_PURPOSES, PHOTO_SIZES } from './photo';

/** The query string of the HTTP function `uploadPhoto`. The request body is the image. */
export const uploadPhotoQuerySchema = object({
  /** Chosen at random by the client and repeated in a retry. */
  uploadId: idSchema,
  purpose: string().required('required').oneOf(PHOTO_PURPOSES, 'invalid-request'),
});
export type UploadPhotoQuery = InferType<typeof uploadPhotoQuerySchema>;

/** The query string of the HTTP function `getPhoto`. */
export const getPhotoQuerySchema = object({
  id: idSchema,
  size: string().required('required').oneOf(PHOTO_SIZES, 'invalid-request'),
});
export type GetPhotoQuery = InferType<typeof getPhotoQuerySchema>;
