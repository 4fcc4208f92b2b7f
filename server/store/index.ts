export * from './chunks';
export * from './closures';
export * from './connect';
export type { StoredDay } from './dayFormat';
export { hasBothMarkets, loadDays } from './days';
export * from './documents';
export * from './importDownloads';
export { readInventory, type Inventory } from './inventory';
