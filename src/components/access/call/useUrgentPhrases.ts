import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useInterfaceLang } from '@/components/ui';
import { stringsToSay } from '@/i18n';
import { useRecords, useRuntime } from '@/runtime/context';
import { captionOf } from '@/services/phrases';
import { URGENT_PHRASES } from '@/types/records';

/** The urgent phrases in the language being written. Until its strings have come, the interface's stand in. */
export function useUrgentPhrases() {
  const { t, i18n } = useTranslation();
  const { languages, phrases, talk } = useRuntime();
  const active = useStore(languages.store, (state) => state.active);
  const [strings, setStrings] = useState({ t, lang: useInterfaceLang() });
  useEffect(() => void stringsToSay(i18n, active).then(setStrings), [active, i18n]);
  // Where two devices each reworded one, the later wins.
  const rewordings = useRecords('phrase')
    .filter(({ urgent, lang }) => urgent && lang === active)
    .sort((a, b) => b.updatedAt - a.updatedAt);

  return URGENT_PHRASES.map((name) => {
    const own = rewordings.find(({ urgent }) => urgent === name);
    const { lang } = own ?? strings;
    const text = own ? captionOf(own) || t('phrases.recording') : strings.t(`phrases.starter.${name}`);
    const how = { urgent: true };
    const say = () => void (own ? phrases.say(own, how) : talk.say({ text, lang }, how));
    return { name, own, text, lang, say };
  });
}
