export { forecastReading } from './forecast';
export { listKeys } from './list-keys';
export { readKey, viewKey, type KeyView } from './read-key';
export { readRecords } from './read-records';
export { FAST_READER_LOSS, type Reader } from './reader';
