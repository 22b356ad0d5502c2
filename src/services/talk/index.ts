export type { Offer, OfferRow, WordSources } from './chips';
export { canHold, isUnsaid, type HeldMessage } from './held';
export { arrangementOf, createKeyboardType, keysFor, layoutsIn } from './keyboardType';
export { wordingKey } from './ownVoice';
export { ROW_WORDS } from './row';
export { createTalk, speakTurnsIntoStop, type Talk } from './talk';
export { createWriter, PHONE_CHIPS, TABLET_CHIPS, type Writer, type WriterState } from './writer';
export { editFromField } from './fieldChange';
export { typePhysicalKey } from './physicalKeys';
