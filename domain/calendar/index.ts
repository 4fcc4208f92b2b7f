export * from './koreaTime';
export * from './tradingDays';
