export { createAssistant, obstacleTo, type Obstacle } from './assistant';
export { barOf, createBarEdits, switchedOn } from './bar';
export { changeNote, findNotes, livingNote, openingOf, saveDrawing } from './notes';
export { createNoteSaver } from './noteSaver';
export { createReplies, READING_TAG } from './replies';
export { createSharer } from './sharing';
export * from './sketch';
