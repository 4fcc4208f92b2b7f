export { replayPatterns, type ReplayedPattern } from './replay';
export { scanMarket, type MarketScan } from './scanMarket';
export { SCAN_DAYS, scanWindow, type ScanOptions } from './scanWindow';
export { stampNow, writeSnapshotFiles, type Stamp } from './snapshotFiles';
export { stockHistories, type StockHistory } from './stockHistories';
export { surveyMarket } from './surveyMarket';
export type { Survey } from './surveyTally';
