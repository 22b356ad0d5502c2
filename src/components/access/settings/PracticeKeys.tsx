import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Column,
  Icon,
  Prose,
  Row,
  RowWording,
  ScanScope,
  Selectable,
  SelectorView,
  Text,
  useRaised,
} from '@/components/ui';
import type { Selector } from '@/services/access';
import { corner, size, useTheme } from '@/theme';

export const STAR = '★';

/** Digits read the same in every interface language. */
const ROWS = [
  ['1', '2', '3'],
  ['4', STAR, '5'],
];

interface Props {
  disabled?: boolean;
  onSelect(face: string): void;
}

export function PracticeKeys({ disabled, onSelect }: Props) {
  const { t } = useTranslation();
  const { colors, shadow } = useTheme();
  const raised = useRaised();
  return (
    <ScanScope>
      <Column gap="sm">
        {ROWS.map((faces) => (
          <Row key={faces[0]} gap="xs">
            {faces.map((face) => (
              <Selectable
                key={face}
                repeats
                label={face === STAR ? t('access.practice.star') : face}
                disabled={disabled}
                onSelect={() => onSelect(face)}
                style={[styles.key, raised, { boxShadow: shadow.key }]}
              >
                {({ lit }) => {
                  const color = lit ? colors.onScanFill : colors.ink;
                  return face === STAR ? (
                    <Icon name="star" color={color} />
                  ) : (
                    <Text preset="heading" color={color}>
                      {face}
                    </Text>
                  );
                }}
              </Selectable>
            ))}
          </Row>
        ))}
      </Column>
    </ScanScope>
  );
}

const REMEMBERED = 10;

/** Keys to touch or point at, and a list of those that were chosen. */
export function PracticeCard({ selector, hint }: { selector: Selector; hint: string }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<string[]>([]);
  return (
    <Card taped>
      <View>
        <RowWording title={t('access.practice.title')} detail={hint} />
      </View>
      <SelectorView selector={selector}>
        <PracticeKeys onSelect={(face) => setChosen((earlier) => [...earlier, face].slice(-REMEMBERED))} />
      </SelectorView>
      <Prose preset="caption" tone="softInk" aria-live="polite">
        {chosen.length > 0
          ? t('access.touch.selected', { items: chosen.join(' ') })
          : t('access.touch.nothingYet')}
      </Prose>
    </Card>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minHeight: size.row,
    borderRadius: corner.key,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
