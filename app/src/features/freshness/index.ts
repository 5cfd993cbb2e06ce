export { Age, RefreshButton, useAge, useServerNow } from './age';
export { DOUBTS } from './doubts';
