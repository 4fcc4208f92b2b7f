export * from './conflicts';
export { leadingSignal, matchedSignals, matchStocks } from './match';
export { newToday } from './news';
export * from './query';
export * from './restrictions';
export { capBandOf, LARGE_CAP_FLOOR, MID_CAP_FLOOR, type GroupCodes } from './scope';
export * from './sort';
export * from './savedScreens';
