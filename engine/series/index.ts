export * from './closes';
export * from './column';
export * from './compare';
export * from './measure';
export * from './series';
export type { Turn } from './turningPoints';
