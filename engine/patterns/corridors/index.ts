export { amongCorridors } from './among';
export { CORRIDOR_RULE } from './corridor';
