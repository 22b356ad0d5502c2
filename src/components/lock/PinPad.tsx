import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import {
  Button,
  Card,
  Column,
  Directional,
  flex,
  Heading,
  Row,
  useSpoken,
  useSpokenChange,
  useWindowShape,
} from '@/components/ui';
import { PIN_LENGTH } from '@/services/lock';
import { corner, size, space, useTheme } from '@/theme';

interface Props {
  prompt: string;
  disabled?: boolean;
  onComplete(pin: string): void;
  onCancel(): void;
  /** Text and buttons under the prompt. */
  children?: ReactNode;
}

const DIGIT_ROWS = ['123', '456', '789'];

export function PinPad({ prompt, disabled, onComplete, onCancel, children }: Props) {
  const { t } = useTranslation();
  const { colors, outlineWidth } = useTheme();
  const { short } = useWindowShape();
  // A second thumb may land before the first has lifted, so a key reads the digits only when it counts.
  const [digits] = useState(() => createStore(() => ''));
  const pin = useStore(digits);

  useSpoken(prompt);
  useSpokenChange(t('common.pageOf', { page: pin.length, pages: PIN_LENGTH }));

  function press(digit: string) {
    const longer = digits.getState() + digit;
    digits.setState(longer.length < PIN_LENGTH ? longer : '');
    if (longer.length === PIN_LENGTH) onComplete(longer);
  }

  const keyStyle = [styles.key, !short && styles.tall];
  const digitKey = (digit: string) => (
    <Button
      key={digit}
      repeats
      label={digit}
      preset="heading"
      disabled={disabled}
      onSelect={() => press(digit)}
      style={[keyStyle, { backgroundColor: colors.raised }]}
    />
  );
  return (
    <View style={[styles.pad, short && styles.sideBySide]}>
      <Column style={short && flex.fill}>
        <Card taped>
          <Heading preset="heading" tone="ink" align="center">
            {prompt}
          </Heading>
          <View style={styles.dots}>
            {Array.from({ length: PIN_LENGTH }, (_, place) => (
              <View
                key={place}
                style={[
                  styles.dot,
                  { borderColor: colors.ink, borderWidth: outlineWidth + 1 },
                  place < pin.length && { backgroundColor: colors.ink },
                ]}
              />
            ))}
          </View>
        </Card>
        {children}
      </Column>
      <Directional direction="ltr" style={[styles.keys, short && flex.fill]}>
        {DIGIT_ROWS.map((digits) => (
          <Row key={digits}>{[...digits].map(digitKey)}</Row>
        ))}
        <Row>
          <Button
            shape="stacked"
            even
            icon="close"
            label={t('common.cancel')}
            onSelect={onCancel}
            style={keyStyle}
          />
          {digitKey('0')}
          <Button
            shape="stacked"
            even
            repeats
            icon="backspace"
            label={t('common.delete')}
            disabled={pin === ''}
            onSelect={() => digits.setState((typed) => typed.slice(0, -1))}
            style={keyStyle}
          />
        </Row>
      </Directional>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: size.dialog, alignSelf: 'center', gap: space.lg, marginVertical: 'auto' },
  sideBySide: { flexDirection: 'row', maxWidth: '100%' },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.lg, paddingBottom: space.sm },
  dot: { width: size.smallIcon, height: size.smallIcon, borderRadius: corner.round },
  keys: { gap: space.sm },
  key: { flex: 1, paddingHorizontal: 0 },
  tall: { minHeight: size.row },
});
