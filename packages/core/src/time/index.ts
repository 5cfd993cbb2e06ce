export { systemClock, type Clock } from './clock';
export { createBreather, inSlices } from './slicing';
