export const MODERATION_ERROR_CODES = [] as const;

export type ModerationCallables = object;
