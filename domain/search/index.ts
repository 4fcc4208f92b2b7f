export * from './advice';
export { leadingSignal, matchedSignals, matchStocks } from './match';
export { newToday } from './news';
export * from './query';
export { capBandOf, LARGE_CAP_FLOOR, MID_CAP_FLOOR, type GroupCodes } from './scope';
export * from './sort';
export * from './savedScreens';
