export const baseRules = {} as const;
