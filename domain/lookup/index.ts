export { lookUpStocks } from './lookUp';
export { lookupIndexOf } from './lookupIndex';
