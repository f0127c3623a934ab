import { object, type InferType } from 'yup';
import { idSchema, nameSchema, type Callable } from '../common';

export const updateProfileSchema = object({
  displayName: nameSchema,
  /** An uploaded avatar, the current one, or `null` for none. */
  avatarPhotoId: idSchema.nullable(),
});
export type UpdateProfileRequest = InferType<typeof updateProfileSchema>;

export interface ProfileCallables {
  updateProfile: Callable<UpdateProfileRequest>;
}
