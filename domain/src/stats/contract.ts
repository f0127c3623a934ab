export const PROFILE_ERROR_CODES = [] as const;

export type ProfileCallables = object;
