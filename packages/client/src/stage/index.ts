export { keepBookmark, offerToResume } from './bookmark';
export { pdfPlaceOf, type Stage, type StageState } from './createStage';
export { openStage, type StageSource } from './openStage';
