import { useTranslation } from 'react-i18next';

import { goBack, Heading, Screen, useSpoken } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { MessageSlip } from './MessageSlip';
import { Suggestion } from './Suggestion';
import { Unanswered } from './Unanswered';
import { useAnswer, useOpeningMessage } from './useAnswer';

export function ChatScreen() {
  const { t } = useTranslation();
  const { shortcuts, talk } = useRuntime();
  const message = useOpeningMessage();
  const { answer, ...progress } = useAnswer({
    text: message.text,
    ask: (signal) => shortcuts.suggest(message, signal),
  });
  useSpoken(answer && t('shortcuts.assistant.choose'));

  function choose(text: string) {
    talk.writer.edit({ type: 'replace', text });
    goBack();
  }

  function speak(text: string) {
    choose(text);
    void talk.speak();
  }

  return (
    <Screen title={t('shortcuts.names.aiChat')} back="/">
      <MessageSlip heading={t('keyboard.message')} message={message} />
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
        <Unanswered {...progress} example={t('shortcuts.assistant.example')} />
      )}
    </Screen>
  );
}
