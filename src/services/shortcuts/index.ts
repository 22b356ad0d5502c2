export { barOf, createBarEdits, switchedOn } from './bar';
export { createReplies, READING_TAG } from './replies';
export { createSharer } from './sharing';
