export const patternRules = {} as const;
