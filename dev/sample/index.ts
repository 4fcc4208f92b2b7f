export { type SampleMarket, sampleMarket, type SampleOptions } from './sampleMarket';
export { writeMarketFiles, writeSampleMarket } from './writeFiles';
