export * from './startEmulators';
