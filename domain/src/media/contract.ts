export const MEDIA_ERROR_CODES = [] as const;

export type MediaCallables = object;
