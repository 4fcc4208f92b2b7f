export * from './closures';
