export { parseDate } from './cells/dates';
export type { Downloads, FileDay, FileIndexPoint, FileSectors, ReadOptions } from './downloads';
export { readFiles } from './readFiles';
export { type HistoryOptions, readHistory } from './readHistory';
