export { createCouple } from './createCouple.js';
