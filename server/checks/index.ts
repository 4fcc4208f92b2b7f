export type { ImportPlan, PlannedDay, PlannedIndex, PlannedSectors, PlanOptions } from './plan';
export { datesToCompare, planImport } from './planImport';
export { marketsOf } from './rows';
