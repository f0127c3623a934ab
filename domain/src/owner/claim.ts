import { object, string, type InferType } from 'yup';
import { idSchema, textSchema } from '../common';

export const CLAIM_ROLES = ['owner', 'manager', 'employee'] as const;
export type ClaimRole = (typeof CLAIM_ROLES)[number];

/** The document `claims/{id}`. It repeats the shop's and the claimant's names, so lists need no further reads. */
export interface Claim {
  id: string;
  shopId: string;
  shopName: string;
  street: string;
  city: string;
  userId: string;
  handle: string;
  role: ClaimRole;
  /** How and when a moderator can verify the claim by phone. */
  phoneNote: string;
  /** `null` after the decision, which deletes the photo. */
  proofPhotoId: string | null;
  status: 'pending' | 'approved' | 'rejected';
  /** The moderator's reason; `null` while pending. */
  reason: string | null;
  createdAtMs: number;
}

export const claimShopSchema = object({
  shopId: idSchema,
  role: string().required('required').oneOf(CLAIM_ROLES),
  proofPhotoId: idSchema.required('claim-proof-required'),
  phoneNote: textSchema,
});
export type ClaimShopRequest = InferType<typeof claimShopSchema>;
