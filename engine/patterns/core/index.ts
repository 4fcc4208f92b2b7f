export * from './detectFamily';
export * from './leadIn';
export * from './line';
export * from './quality';
export * from './rebound';
export * from './shape';
