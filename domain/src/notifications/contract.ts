export const NOTIFICATION_ERROR_CODES = [] as const;

export type NotificationCallables = object;
