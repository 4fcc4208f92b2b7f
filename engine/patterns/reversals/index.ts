export * from './floors';
export * from './rule';
export * from './shape';
