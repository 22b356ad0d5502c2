import type { PreviewVoice } from '@/services/access';
import type { LanguageTag } from '@/types/enums';

import type { WithSpeech } from './parts/speech';

export function previewVoiceOf({ speech, i18n }: WithSpeech): PreviewVoice {
  return {
    cue: ({ text, lang }, options) => speech.cue(text, lang ?? (i18n.language as LanguageTag), options),
    stopCue: speech.stopCue,
    tone: speech.tone,
    isSpeaking: () => speech.store.getState().sounding !== null,
    onSpeakingChange: (listener) =>
      speech.store.subscribe((now, before) => !now.sounding !== !before.sounding && listener()),
    stopSpeaking: speech.stop,
  };
}
