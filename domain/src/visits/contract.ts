export const VISIT_ERROR_CODES = [] as const;

export type VisitCallables = object;
