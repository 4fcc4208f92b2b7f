export { computeIndicators, type Indicators } from './indicators';
