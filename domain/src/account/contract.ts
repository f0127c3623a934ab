export const ACCOUNT_ERROR_CODES = [] as const;

export type AccountCallables = object;
