export const MEDIA_ERROR_CODES = ['photo-invalid', 'photo-too-large', 'photo-daily-limit', 'photo-not-found'] as const;
