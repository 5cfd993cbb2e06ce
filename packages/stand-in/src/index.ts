export { createStandIn, type StandIn } from './stand-in';
export type { SeedKey } from './store/namespace';
