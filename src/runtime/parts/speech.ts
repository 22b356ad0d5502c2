import { createSpeech } from '@/services/speech';

import type { Needs } from '../types';

export function startSpeech(
  needs: Needs<
    | 'api'
    | 'clock'
    | 'device'
    | 'dialogs'
    | 'i18n'
    | 'library'
    | 'local'
    | 'notices'
    | 'onClose'
    | 'reportStorageFailure'
  >,
) {
  const { sound, online, platform, locales } = needs.device;
  const speech = createSpeech({ ...needs, sound, online, platform, locales, server: needs.api });
  needs.onClose(speech.close);
  return speech;
}
