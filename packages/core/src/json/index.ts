export { compactJson } from './compact-json';
export { parseWithRawMetadata } from './parse-with-raw-metadata';
