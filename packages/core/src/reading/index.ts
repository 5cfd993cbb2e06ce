export { forecastReading, type Forecast } from './forecast';
export { listKeyPages, listKeys } from './list-keys';
export type { ReadNotes } from './range-reader';
export type { ReadResult } from './read-exactly';
export { readKey, viewKey, type KeyView } from './read-key';
export { readRecords } from './read-records';
export { FAST_READER_LOSS, readersFor, type Reader } from './reader';
