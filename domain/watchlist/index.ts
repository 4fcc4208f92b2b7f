export * from './groups';
export * from './items';
export * from './model';
export * from './news';
export * from './views';
