export { type PlantedPattern, type SampleMarket, sampleMarket, type SampleOptions } from './sampleMarket';
export { writeMarketFiles, writeSampleMarket } from './writeFiles';
