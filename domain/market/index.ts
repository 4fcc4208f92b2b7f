export * from './history';
export * from './moves';
export * from './series';
export * from './stock';
