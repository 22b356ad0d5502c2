import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { PagedScroll } from '@/components/shortcuts/PagedScroll';
import { PassageText } from '@/components/shortcuts/PassageText';
import { ReadOutButton } from '@/components/shortcuts/ReadOutButton';
import { WithTools } from '@/components/shortcuts/WithTools';
import {
  Button,
  Card,
  goBack,
  Heading,
  Row,
  Screen,
  useFewLines,
  useSpoken,
  useWindowShape,
} from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { useRuntime } from '@/runtime/context';
import type { Passage } from '@/services/speech/types';
import { fontSizeOf, space, TEXT_PRESETS, useTheme } from '@/theme';

import { PromptCard } from './PromptCard';
import { Unanswered } from './Unanswered';
import { useAnswer, useOpeningMessage } from './useAnswer';

function Translation({ text, lang }: Passage) {
  const { ownName } = LANGUAGES[lang];
  useSpoken(`${ownName}\n${text}`, lang);
  // As large as the message, but slower to grow, so that long words stay whole.
  const size = Math.max(TEXT_PRESETS.message.size, fontSizeOf('tile', useTheme().fontScale));
  return (
    <Card taped style={styles.translation}>
      <Heading lang={lang}>{ownName}</Heading>
      <PassageText text={text} lang={lang} preset="message" size={size} />
    </Card>
  );
}

function Uses({ translation }: { translation: Passage }) {
  const { t } = useTranslation();
  const { languages, talk } = useRuntime();

  function putInMessage() {
    // Whatever is added to it will be in its language.
    if (languages.store.getState().active !== translation.lang) languages.toggle();
    talk.writer.edit({ type: 'replace', ...translation });
    goBack();
  }

  return (
    <>
      <Row gap="xs">
        <Button shape="stacked" icon="insert" label={t('history.insert')} onSelect={putInMessage} />
        <Button
          shape="stacked"
          icon="showLarge"
          label={t('keyboard.showLarge')}
          onSelect={() => talk.showLarge(translation)}
        />
      </Row>
      <ReadOutButton tone="primary" order={-1} passage={translation} />
    </>
  );
}

export function TranslateScreen() {
  const { t } = useTranslation();
  const { assistant, languages } = useRuntime();
  const { short } = useWindowShape();
  const answerFirst = useFewLines();
  const { active, other } = useStore(languages.store);
  const { text, lang } = useOpeningMessage();
  const second = lang === active ? other : active;
  // For a message in the language that is not active, such as a listener's reply.
  const [swapped, setSwapped] = useState(false);
  const [from, to] = swapped && second ? [second, lang] : [lang, second];
  const message = { text, lang: from };
  const { answer, ...status } = useAnswer({
    text,
    variant: `${from} ${to}`,
    ask: to && ((signal) => assistant.translate(message, to, signal)),
  });
  const translation = to && answer !== undefined ? { text: answer, lang: to } : null;
  const swap = !status.problem && (
    <Button
      shape="icon"
      icon="flip"
      label={t('shortcuts.assistant.swap')}
      order={1}
      onSelect={() => setSwapped(!swapped)}
    />
  );
  const prompt = { heading: LANGUAGES[from].ownName, message };

  return (
    <Screen
      title={t('shortcuts.names.translate')}
      back="/"
      actions={answerFirst && swap}
      scroll={false}
      wide={short}
    >
      <WithTools tools={translation && <Uses translation={translation} />}>
        <PagedScroll>
          {!answerFirst && <PromptCard {...prompt}>{swap}</PromptCard>}
          {translation ? <Translation {...translation} /> : <Unanswered {...status} />}
          {answerFirst && <PromptCard {...prompt} />}
        </PagedScroll>
      </WithTools>
    </Screen>
  );
}

const styles = StyleSheet.create({ translation: { flexGrow: 1, gap: space.xs, marginTop: space.sm } });
