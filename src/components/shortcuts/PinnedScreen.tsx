import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ArrangeButtons } from '@/components/phrases/ArrangeButtons';
import { useBoard } from '@/components/phrases/useBoard';
import {
  Button,
  flex,
  Heading,
  ListRow,
  PagedRows,
  Row,
  RowCard,
  RowWithAction,
  Screen,
  Sheet,
  SpokenText,
  Text,
  TextField,
  ToggleRow,
  useAttempt,
} from '@/components/ui';
import { stringsToSay } from '@/i18n';
import { useRuntime } from '@/runtime/context';
import { captionOf, moving, type Move } from '@/services/phrases';
import { isPinned, movingPin, nextPinOrder, pinnedIn, pinning, rewordingsIn } from '@/services/shortcuts';
import { QUICK_REPLIES, type Phrase, type QuickReply } from '@/types/records';

import { useShortcutBar } from './ShortcutsForm';

const usePhraseTable = () => useStore(useRuntime().library.store, ({ phrase }) => phrase);

const editPhrase = (params: { id: string } | { offered: string }) =>
  router.push({ pathname: '/edit/phrase', params });

function useWording() {
  const { t } = useTranslation();
  return (phrase: Phrase) => ({
    title: captionOf(phrase) || t('phrases.recording'),
    detail: phrase.audioKey ? t('keyboard.ownVoice.plays') : undefined,
    lang: phrase.lang,
  });
}

/** A reply in the user's own words is a phrase, in the language that they are writing. */
function QuickReplies() {
  const { t, i18n } = useTranslation();
  const { languages, phrases } = useRuntime();
  const { isOn, turn } = useShortcutBar();
  const wordingOf = useWording();
  const lang = useStore(languages.store, ({ active }) => active);
  const rewordings = rewordingsIn(usePhraseTable(), lang);

  async function reword(reply: QuickReply, own?: Phrase) {
    if (!isOn(reply)) await turn(reply, true);
    if (own) return editPhrase({ id: own.id });
    const text = (await stringsToSay(i18n, lang)).t(`shortcuts.names.${reply}`);
    phrases.offered.setState({ text, lang, reply }, true);
    editPhrase({ offered: '1' });
  }

  return (
    <RowCard>
      {QUICK_REPLIES.map((type) => {
        const own = rewordings.find(({ reply }) => reply === type);
        const wording = own ? wordingOf(own) : { title: t(`shortcuts.names.${type}`) };
        const label = `${t('keyboard.pinned.reword')}: ${wording.title}`;
        return (
          <RowWithAction key={type} action={{ icon: 'edit', label, onSelect: () => reword(type, own) }}>
            <ToggleRow
              {...wording}
              icon={type}
              style={flex.fill}
              value={isOn(type)}
              onChange={(on) => turn(type, on)}
            />
          </RowWithAction>
        );
      })}
    </RowCard>
  );
}

function PhrasePicker({ onPin, onClose }: { onPin(phrase: Phrase, pinned: boolean): void; onClose(): void }) {
  const { t } = useTranslation();
  const wordingOf = useWording();
  const [query, setQuery] = useState('');
  const found = useRuntime()
    .phrases.search(useBoard(), query)
    .filter(({ opensOnly }) => !opensOnly);
  return (
    <Sheet title={t('keyboard.pinned.add')} onClose={onClose}>
      <TextField kind="search" label={t('phrases.search')} value={query} onChange={setQuery} />
      {found.length === 0 && <SpokenText>{t('common.nothingFound')}</SpokenText>}
      <PagedRows
        items={found}
        pageSize={5}
        listKey={query}
        renderItem={(phrase) => (
          <ListRow
            key={phrase.id}
            {...wordingOf(phrase)}
            role="checkbox"
            checked={isPinned(phrase)}
            onSelect={() => onPin(phrase, !isPinned(phrase))}
          />
        )}
      />
    </Sheet>
  );
}

export function PinnedScreen() {
  const { t } = useTranslation();
  const { library, languages, phrases } = useRuntime();
  const { attempt } = useAttempt();
  const wordingOf = useWording();
  const table = usePhraseTable();
  const [chosen, setChosen] = useState('');
  const [picking, setPicking] = useState(false);
  const pinned = pinnedIn(table);
  const index = pinned.findIndex(({ id }) => id === chosen);
  const hasPhrases = useBoard().some((section) => section.phrases.length > 0);
  const pin = ({ id }: Phrase, on: boolean) =>
    attempt(() => library.save(({ phrase }) => pinning(phrase, id, on)));
  const place = (move: Move) =>
    library.save(({ phrase }) =>
      moving(pinnedIn(phrase), chosen, move, (to) => movingPin(phrase, chosen, to)),
    );

  function writeNew() {
    const lang = languages.store.getState().active;
    phrases.offered.setState({ text: '', lang, pinOrder: nextPinOrder(table) }, true);
    editPhrase({ offered: '1' });
  }

  const footer = (
    <Row wrap>
      <Button
        icon="add"
        tone={hasPhrases ? 'secondary' : 'primary'}
        label={t('phrases.editor.newPhrase')}
        style={flex.grow}
        onSelect={writeNew}
      />
      {hasPhrases && (
        <Button
          icon="pin"
          tone="primary"
          label={t('keyboard.pinned.add')}
          style={flex.grow}
          onSelect={() => setPicking(true)}
        />
      )}
    </Row>
  );
  return (
    <Screen title={t('keyboard.pinned.title')} back="/settings/shortcuts" footer={footer}>
      <Text tone="softInk">{t('keyboard.pinned.advice')}</Text>
      <Heading>{t('shortcuts.manager.replies')}</Heading>
      <QuickReplies />
      {pinned.length > 0 && (
        <>
          <Heading>{t('common.tabs.phrases')}</Heading>
          <PagedRows
            role="radiogroup"
            aria-label={t('keyboard.pinned.title')}
            items={pinned}
            renderItem={(phrase) => (
              <ListRow
                key={phrase.id}
                {...wordingOf(phrase)}
                role="radio"
                checked={phrase.id === chosen}
                onSelect={() => setChosen(phrase.id)}
              />
            )}
          />
          <Row gap="xs">
            <ArrangeButtons
              index={index}
              count={pinned.length}
              onMove={(move) => attempt(() => place(move))}
            />
            <Button
              shape="stacked"
              icon="edit"
              label={t('common.edit')}
              disabled={index < 0}
              onSelect={() => editPhrase({ id: chosen })}
            />
            <Button
              shape="stacked"
              icon="close"
              label={t('keyboard.pinned.unpin')}
              disabled={index < 0}
              onSelect={() => pin(pinned[index], false)}
            />
          </Row>
        </>
      )}
      {picking && <PhrasePicker onPin={pin} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
