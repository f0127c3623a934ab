export const FACT_ERROR_CODES = [] as const;

export type FactCallables = object;
