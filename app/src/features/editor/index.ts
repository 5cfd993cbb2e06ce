export { KeyEditorScreen } from './key-editor-screen';
