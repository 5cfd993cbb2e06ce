export { AskToList, refreshLabel } from './ask-to-list';
