export { serve } from './serve';
export { createSimulatedClock, type SimulatedClock } from './simulated-clock';
export { runWrangler } from './wrangler';
