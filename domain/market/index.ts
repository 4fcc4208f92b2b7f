export * from './history';
export * from './series';
export * from './stock';
