export const candleRules = {} as const;
