export * from './detectFamily';
export * from './leadIn';
export * from './line';
export * from './once';
export * from './path';
export * from './quality';
export * from './rebound';
export * from './shape';
