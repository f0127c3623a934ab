export const REVIEW_ERROR_CODES = [] as const;

export type ReviewCallables = object;
