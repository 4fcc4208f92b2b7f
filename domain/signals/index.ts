export * from './catalogue';
export * from './outline';
export * from './signal';
