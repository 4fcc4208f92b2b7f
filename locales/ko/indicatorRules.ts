export const indicatorRules = {} as const;
