import { router, useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PasteSheet } from '@/components/import/PasteSheet';
import {
  Button,
  Callout,
  Card,
  ListRow,
  ProgressBar,
  RowCard,
  Screen,
  SpokenText,
  Text,
  useScreenQuery,
} from '@/components/ui';
import { useLanguageTabs } from '@/components/words/useLanguageTabs';
import { useRuntime } from '@/runtime/context';
import type { Line, Sitting } from '@/services/banking';
import { createSources } from '@/services/banking/sources';
import { explainList, readPastedList } from '@/services/webPlatform/pastedList';

import { useBanking } from './useBanking';

const SOURCES = [
  { name: 'script', icon: 'thought' },
  { name: 'frequent', icon: 'history' },
  { name: 'unrecorded', icon: 'phrases' },
] as const;

/** Where the lines to record come from, and the way back into a sitting. */
export function MyVoiceScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const sources = useMemo(() => createSources(runtime), [runtime]);
  const { banking, source, lines, left } = useBanking();
  const { lang, tabs } = useLanguageTabs();
  const [list, setList] = useState('');
  const [pasting, setPasting] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const focused = useIsFocused();
  const { data: found, refetch } = useScreenQuery(
    [lang],
    () => Promise.all(SOURCES.map(({ name }) => Promise.resolve(sources[name](lang)).catch(() => null))),
    { enabled: focused, placeholderData: undefined },
  );
  const record = () => router.navigate('/settings/record');

  async function begin(from: Sitting['source'], chosen: Line[]) {
    // The other sources can be asked again.
    const question = {
      title: t('myVoice.replaceList'),
      body: t('myVoice.replaceListBody'),
      label: t('common.continue'),
    };
    if (source === 'list' && left > 0 && !(await runtime.dialogs.confirm(question))) return;
    void banking.begin(from, chosen);
    setPasting(false);
    record();
  }

  function beginList() {
    const read = readPastedList(list);
    const chosen = sources.list(read.texts, lang);
    if (read.problem) setProblem(explainList(read.problem, t));
    else if (chosen.length === 0) setProblem(t('webPlatform.list.repeats', { number: read.texts.length }));
    else void begin('list', chosen);
  }

  function changeList(text: string) {
    setList(text);
    setProblem(null);
  }

  return (
    <Screen title={t('settings.titles.voice')} back="/settings">
      <SpokenText tone="softInk">{t('myVoice.intro')}</SpokenText>
      {left > 0 && (
        <Card taped>
          <Text preset="strong">
            {source === 'list' ? t('import.paste.category') : t(`myVoice.sources.${source}`)}
          </Text>
          <ProgressBar label={t('settings.titles.voice')} value={1 - left / lines.length} />
          <Text preset="caption" tone="softInk">
            {t('myVoice.linesLeft', { number: left })}
          </Text>
          <Button tone="primary" icon="record" label={t('myVoice.carryOn')} onSelect={record} />
        </Card>
      )}
      {tabs}
      <RowCard>
        {SOURCES.map(({ name, icon }, index) => {
          const offered = found?.[index];
          return (
            <ListRow
              key={name}
              icon={icon}
              title={t(`myVoice.sources.${name}`)}
              setting={found ? t('myVoice.linesLeft', { number: offered?.length ?? 0 }) : t('common.loading')}
              disabled={!offered?.length}
              onSelect={() => offered && begin(name, offered)}
            />
          );
        })}
        <ListRow icon="list" title={t('import.paste.title')} onSelect={() => setPasting(true)} />
      </RowCard>
      {found?.includes(null) && (
        <Callout tone="problem" text={t('myVoice.notLoaded')}>
          <Button label={t('common.tryAgain')} onSelect={() => refetch()} />
        </Callout>
      )}
      {pasting && (
        <PasteSheet
          value={list}
          lang={lang}
          error={problem}
          onChange={changeList}
          onContinue={beginList}
          onClose={() => setPasting(false)}
        />
      )}
    </Screen>
  );
}
