import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PassageText } from '@/components/shortcuts/PassageText';
import { Button, Row, Selectable } from '@/components/ui';
import type { Passage } from '@/services/speech/types';
import { corner, size, space, useTheme } from '@/theme';

interface Props extends Passage {
  onChoose(): void;
  onSpeak(): void;
}

/** A whole message on a yellow chip, like a predicted word. */
export function Suggestion({ text, lang, onChoose, onSpeak }: Props) {
  const { t } = useTranslation();
  const { colors, shadow } = useTheme();
  return (
    <Row cue={text} cueLang={lang}>
      <Selectable
        label={text}
        cueLang={lang}
        onSelect={onChoose}
        style={[styles.chip, { backgroundColor: colors.chip, boxShadow: shadow.paper }]}
      >
        {({ lit }) => (
          <PassageText
            text={text}
            lang={lang}
            preset="heading"
            beside={size.action}
            color={lit ? colors.onScanFill : colors.onChip}
          />
        )}
      </Selectable>
      <Button
        shape="icon"
        icon="speak"
        label={`${t('common.speak')}: ${text}`}
        cue={t('common.speak')}
        style={styles.speak}
        onSelect={onSpeak}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flex: 1,
    justifyContent: 'center',
    minHeight: size.row,
    padding: space.md,
    borderRadius: corner.paper,
  },
  speak: { width: size.action },
});
