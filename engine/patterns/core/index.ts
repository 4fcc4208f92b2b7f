export * from './detectFamily';
export * from './flaws';
export * from './leadIn';
export * from './line';
export * from './once';
export * from './path';
export * from './quality';
export * from './shape';
