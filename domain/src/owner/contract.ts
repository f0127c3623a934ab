export const OWNER_ERROR_CODES = [] as const;

export type OwnerCallables = object;
