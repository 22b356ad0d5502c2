export { changeNote, findNotes, livingNote, excerptOf, saveDrawing } from './notes';
export { createNoteSaver } from './noteSaver';
