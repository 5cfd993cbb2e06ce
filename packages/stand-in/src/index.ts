export { PLAIN_VARIABLE } from './api/workers';
export { createStandIn, type StandIn } from './stand-in';
export type { SeedKey } from './store/namespace';
export { VPN_ADDRESS } from './store/standard-tokens';
