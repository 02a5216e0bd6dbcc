// One lazy chunk for these screens. Metro would move what separate chunks share (joi, the portraits,
// the sheet client) into the bundle that loads before Home.
export { DesignStep } from './design/DesignStep';
export { EditorLayout } from './editor/EditorLayout';
export { FormStep } from './form/FormStep';
export { HeaderStep } from './header/HeaderStep';
export { PhotoStep } from './photo/PhotoStep';
export { PreviewScene } from './preview/PreviewScene';
export { ProofreadingList } from './preview/ProofreadingList';
