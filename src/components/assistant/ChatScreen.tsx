import { useTranslation } from 'react-i18next';

import { goBack, Heading, Screen, useSpoken } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { PromptCard } from './PromptCard';
import { Suggestion } from './Suggestion';
import { Unanswered } from './Unanswered';
import { useAnswer, useOpeningMessage } from './useAnswer';

export function ChatScreen() {
  const { t } = useTranslation();
  const { assistant, talk } = useRuntime();
  const message = useOpeningMessage();
  const { answer, ...status } = useAnswer({
    text: message.text,
    ask: (signal) => assistant.suggest(message, signal),
  });
  useSpoken(answer && t('shortcuts.assistant.choose'));

  function choose(text: string) {
    talk.writer.edit({ type: 'replace', text, lang: message.lang });
    goBack();
  }

  function speak(text: string) {
    choose(text);
    void talk.speak();
  }

  return (
    <Screen title={t('shortcuts.names.aiChat')} back="/">
      <PromptCard heading={t('keyboard.message')} message={message} />
      {answer ? (
        <>
          <Heading>{t('shortcuts.assistant.choose')}</Heading>
          {answer.map((text, index) => (
            <Suggestion
              key={index}
              text={text}
              lang={message.lang}
              onChoose={() => choose(text)}
              onSpeak={() => speak(text)}
            />
          ))}
        </>
      ) : (
        <Unanswered {...status} example={t('shortcuts.assistant.example')} />
      )}
    </Screen>
  );
}
