export type { Fault } from './faults';
export type { LoggedRequest } from './request-log';
export { createStandIn, type StandIn, type StandInOptions } from './stand-in';
export type { Account as StandInAccount } from './store/account';
export type { Namespace as StandInNamespace, SeedKey } from './store/namespace';
export type { Switches } from './switches';
