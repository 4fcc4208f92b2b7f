export type { NextStep } from './nextStep';
export * from './publish';
export * from './rollBack';
export type { RunOptions } from './run';
export * from './status';
