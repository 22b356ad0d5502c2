import type { Log } from '../log';
import { isRefusal, refusal } from '../refusal';
import type { EngineSettings } from '../settings';
import { chatEngine } from './chat';
import { openEspeak } from './espeak';
import { libreTranslate } from './libreTranslate';
import { piper } from './piper';
import type { Engines, Speech, Translate } from './types';

function eitherTranslator(first: Translate, second: Translate, log: Log): Translate {
  return (request, signal) =>
    first(request, signal).catch((fault) => {
      signal.throwIfAborted();
      if (!isRefusal(fault)) log.warn({ fault }, 'LibreTranslate failed');
      return second(request, signal);
    });
}

/** Lists every engine's voices, so that adding an engine takes no chosen voice away. Ids start with the engine's name. */
function allVoices(candidates: Record<string, Speech | undefined>, log: Log): Speech | undefined {
  const engines = Object.entries(candidates).flatMap(([name, engine]) => (engine ? { name, ...engine } : []));
  if (engines.length === 0) return undefined;

  return {
    async voices(signal) {
      const lists = await Promise.allSettled(engines.map(({ voices }) => voices(signal)));
      const failures = lists.filter((list) => list.status === 'rejected');
      if (failures.length === lists.length) throw failures[0].reason;
      for (const { reason } of failures) log.warn({ fault: reason }, 'a speech engine listed no voices');
      return lists.flatMap((list) => (list.status === 'fulfilled' ? list.value : []));
    },
    async speak(request, signal) {
      const engine = engines.find(({ name }) => request.voiceId.startsWith(`${name}:`));
      if (!engine) throw refusal('unsupportedVoice');
      return engine.speak(request, signal);
    },
  };
}

/** The engines that the operator has set, and espeak-ng if it is installed. */
export async function openEngines(settings: EngineSettings, log: Log): Promise<Engines> {
  const { CHAT_URL, CHAT_MODEL, CHAT_API_KEY, LIBRETRANSLATE_URL, LIBRETRANSLATE_API_KEY, PIPER_URL } =
    settings;
  const chat = CHAT_URL && CHAT_MODEL ? chatEngine(CHAT_URL, CHAT_MODEL, CHAT_API_KEY) : undefined;
  const libre = LIBRETRANSLATE_URL ? libreTranslate(LIBRETRANSLATE_URL, LIBRETRANSLATE_API_KEY) : undefined;
  const espeak = await openEspeak(settings.ESPEAK_PATH);

  return {
    assist: chat?.assist,
    translate: libre && chat ? eitherTranslator(libre, chat.translate, log) : (libre ?? chat?.translate),
    speech: allVoices({ piper: PIPER_URL ? piper(PIPER_URL) : undefined, espeak }, log),
  };
}
