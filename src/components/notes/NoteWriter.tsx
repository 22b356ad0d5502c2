import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextComposer } from '@/components/keyboard/TextComposer';
import { FitText, flex, Heading, Icon, SpokenText } from '@/components/ui';
import { size, space, useTheme } from '@/theme';

import { useNoteWriting } from './useNoteWriting';

/** Writes a note with the user's own keyboard and predictions, and saves every change. */
export function NoteWriter({ id, onDone }: { id: string; onDone(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { start, write, saved, problem, finish } = useNoteWriting(id, 0, onDone);
  const name = t('shortcuts.notes.note');

  return (
    <View style={flex.fill}>
      <View style={styles.header}>
        <Heading>{name}</Heading>
        <View style={styles.status}>
          {problem ? (
            <SpokenText role="alert" preset="label" tone="accent" style={flex.shrink}>
              {problem}
            </SpokenText>
          ) : (
            <FitText preset="caption" tone="softInk" align="end">
              {saved ? t('common.saved') : t('shortcuts.notes.savedAsWritten')}
            </FitText>
          )}
          <Icon
            name={problem ? 'warning' : saved ? 'check' : 'edit'}
            size={size.smallIcon}
            color={problem ? colors.accent : colors.softInk}
          />
        </View>
      </View>
      <TextComposer
        multiline
        kind="text"
        label={name}
        value={start.text}
        lang={start.lang}
        stretches={start.stretches}
        onChange={(text, written) => write(written ?? { text })}
        onDone={finish}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm },
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
});
