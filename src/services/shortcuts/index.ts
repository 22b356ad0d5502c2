export { barOf, createBarEdits, switchedOn } from './bar';
export { isPinned, isQuickReply, movingPin, nextPinOrder, pinnedIn, pinning, rewordingsIn } from './pins';
export { createReplies, READING_TAG } from './replies';
export { createSharer } from './sharing';
