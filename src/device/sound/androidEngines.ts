import { waitAtMost, type Clock } from '@/lib/clock';

import type { AndroidEngine, AndroidSpeechModule, SpeechRequest } from './speechModule';
import type { DeviceVoice } from './types';

/** One engine that hangs must not keep the voices of the others from being listed. */
const BINDING_MS = 2500;

/** Some engines give a country three letters. These are the ones that decide between accents. */
// prettier-ignore
const COUNTRIES: Record<string, string> = {
  AUS: 'AU', AUT: 'AT', BEL: 'BE', BRA: 'BR', CAN: 'CA', CHE: 'CH', CHN: 'CN', DEU: 'DE', ESP: 'ES', FRA: 'FR',
  GBR: 'GB', HKG: 'HK', IND: 'IN', IRL: 'IE', MEX: 'MX', NLD: 'NL', PRT: 'PT', TWN: 'TW', USA: 'US',
};

/** Every speech engine on an Android device. One that is updated, stopped or killed is bound again. */
export function createAndroidEngines(module: AndroidSpeechModule, clock: Clock, onLateVoices: () => void) {
  const bindings = new Map<string, { pending: boolean; done: Promise<void>; doneOrLate: Promise<void> }>();
  const voicesIn = (engine: string) => module.getVoices(engine).catch(() => []);

  function bind(engine: string) {
    const began = clock.elapsed();
    const done = module
      .bind(engine)
      .catch(() => undefined)
      .then(async () => {
        binding.pending = false;
        if (clock.elapsed() - began >= BINDING_MS && (await voicesIn(engine)).length > 0) onLateVoices();
      });
    const binding = { pending: true, done, doneOrLate: waitAtMost(clock, BINDING_MS, done) };
    bindings.set(engine, binding);
    return binding;
  }

  /** A slow engine that is still starting is left to finish. */
  function bindAgain(engine: string) {
    const binding = bindings.get(engine);
    return binding?.pending ? binding : bind(engine);
  }

  const isBound = (engine: string) => bindings.get(engine)?.pending === false;

  async function voicesOf({ name: engine, label }: AndroidEngine): Promise<DeviceVoice[]> {
    let voices = isBound(engine) ? await voicesIn(engine) : [];
    if (voices.length === 0) {
      await bindAgain(engine).doneOrLate;
      voices = await voicesIn(engine);
    }
    return voices
      .filter(({ installed }) => installed)
      .map(({ name, language, country, network, enhanced, ofDefaultEngine }) => ({
        // Two engines can give a voice the same name.
        id: `${engine}/${name}`,
        name,
        locale: country ? `${language}-${COUNTRIES[country] ?? country}` : language,
        network,
        favoured: enhanced,
        otherEngine: ofDefaultEngine ? undefined : label,
      }));
  }

  return {
    listVoices: async () => (await Promise.all((await module.getEngines()).map(voicesOf))).flat(),

    /** `isWanted` turns false if the speech is stopped while its engine is being bound. */
    async speak(request: SpeechRequest, isWanted: () => boolean) {
      const [engine] = request.voice.split('/');
      const voice = request.voice.slice(engine.length + 1);
      const send = () => module.speak({ ...request, engine, voice }).catch(() => false);
      if (isBound(engine) && (await send())) return true;
      if (isWanted()) await bindAgain(engine).done;
      return isWanted() && send();
    },

    /** Each engine is bound afresh when it is next needed. */
    reconnect: () => bindings.clear(),
  };
}
