export { compactJson } from './compact-json';
