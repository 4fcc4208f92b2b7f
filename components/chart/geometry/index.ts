// Functions marked 'worklet' run on the UI thread during a gesture, so they may call only other worklets.
export * from './labels';
export * from './markers';
export * from './notes';
export * from './overlay';
export * from './paths';
export * from './scale';
export * from './ticks';
export * from './viewport';
