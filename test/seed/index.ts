export * from './market';
export { SCRIPTED } from './scripted';
