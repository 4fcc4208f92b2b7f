export * from './closes';
export * from './compare';
export * from './measure';
export * from './series';
export type { Turn } from './turningPoints';
