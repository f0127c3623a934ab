export const CONTRIBUTION_ERROR_CODES = [] as const;

export type ContributionCallables = object;
