export { changeNote, findNotes, livingNote, openingOf, saveDrawing } from './notes';
export { createNoteSaver } from './noteSaver';
