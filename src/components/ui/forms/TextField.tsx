import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useStore } from 'zustand';

import { clamp } from '@/lib/clamp';
import { useShell } from '@/runtime/context';
import type { FieldKind, FieldRequest } from '@/stores/fieldEntry';
import { corner, size, space, useTheme, widthInEms } from '@/theme';
import type { LanguageTag } from '@/types/enums';

import { Button } from '../controls/Button';
import { Icon } from '../icons/Icon';
import { useRaised } from '../layout/Card';
import { flex, Row } from '../layout/flex';
import { useBox } from '../layout/useBox';
import { Selectable } from '../select';
import { reveal } from '../select/reveal';
import { useDirection } from '../text/Directional';
import { Text, useTextStyle } from '../text/Text';
import { Field, type FieldProps } from './Field';

interface Props
  extends
    FieldProps,
    Pick<FieldRequest, 'stretches' | 'onChange'>,
    Pick<TextInputProps, 'placeholder' | 'multiline' | 'numberOfLines' | 'autoComplete' | 'autoFocus'> {
  /** A `search` field shows it inside, as its placeholder. */
  label: string;
  value: string;
  onSubmit?(): void;
  kind?: FieldKind;
  /** The language being written, if not the interface's. */
  lang?: LanguageTag;
}

const AS_TYPED: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };
const SYSTEM_KEYBOARDS: Record<FieldKind, TextInputProps> = {
  text: {},
  exact: AS_TYPED,
  search: { ...AS_TYPED, inputMode: 'search' },
  email: { ...AS_TYPED, inputMode: 'email', autoComplete: 'email' },
  url: { ...AS_TYPED, inputMode: 'url' },
  password: { ...AS_TYPED, secureTextEntry: true },
};
const HIDDEN_LETTER = '•';
const LINES_IN_VIEW = 3;

function SystemInput({ label, value, onChange, onSubmit, kind = 'text', lang, stretches, ...input }: Props) {
  const { colors, outlineWidth } = useTheme();
  const [focused, setFocused] = useState(false);
  const box = useRef<View>(null);
  useEffect(() => {
    if (!focused) return;
    // iOS leaves a field where it was when the keyboard takes the lower part of the form.
    const subscription = Keyboard.addListener('keyboardDidShow', () => box.current && reveal(box.current));
    return () => subscription.remove();
  }, [focused]);
  // A field aligns by the direction of what is written in it.
  const { textAlign, ...text } = useTextStyle({ preset: kind === 'search' ? 'body' : 'input', lang });
  const writingDirection = useDirection();
  const [line, onLayout] = useBox();
  // A placeholder cannot wrap.
  const fitting =
    line && input.placeholder ? Math.floor(line.width / widthInEms(input.placeholder)) : Infinity;
  const empty = value === '' && {
    textAlign,
    writingDirection,
    fontSize: clamp(fitting, size.legible, text.fontSize),
  };
  const tall = { minHeight: LINES_IN_VIEW * text.lineHeight + 2 * space.md, verticalAlign: 'top' } as const;
  const focusRing = { borderColor: colors.accent, boxShadow: `0 0 0 ${outlineWidth}px ${colors.accent}` };
  return (
    <View ref={box} style={[styles.box, useRaised(), focused && focusRing]}>
      {kind === 'search' && <Icon name="search" />}
      <TextInput
        {...SYSTEM_KEYBOARDS[kind]}
        {...input}
        aria-label={label}
        value={value}
        onChangeText={(typed) => onChange(typed)}
        onSubmitEditing={onSubmit && (() => onSubmit())}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onLayout={input.placeholder ? onLayout : undefined}
        allowFontScaling={false}
        placeholderTextColor={colors.softInk}
        style={[styles.input, input.multiline && tall, text, empty]}
      />
    </View>
  );
}

/** Looks like the field, and opens Sayleaf's own keyboard. */
function ScannedInput({
  label,
  value,
  onChange,
  kind = 'text',
  lang,
  stretches,
  multiline,
  placeholder,
}: Props) {
  const { colors } = useTheme();
  const { fieldEntry } = useShell();
  const { i18n } = useTranslation();
  // One cue has one voice. Text in another language is heard with Read back, once the field is open.
  const readOut = value !== '' && kind !== 'password' && (lang ?? i18n.language) === i18n.language;
  const shown = kind === 'password' ? HIDDEN_LETTER.repeat(value.length) : value;
  return (
    <Selectable
      label={label}
      cue={readOut ? `${label}, ${value}` : undefined}
      onSelect={() => fieldEntry.open({ label, value, kind, lang, stretches, multiline, onChange })}
      style={[styles.box, useRaised()]}
    >
      {({ lit }) => {
        const color = lit ? colors.onScanFill : shown ? colors.ink : colors.softInk;
        return (
          <>
            {kind === 'search' && <Icon name="search" color={color} />}
            <Text preset="input" color={color} lang={shown ? lang : undefined} style={styles.input}>
              {shown || placeholder}
            </Text>
          </>
        );
      }}
    </Selectable>
  );
}

/** The one text field. Under scanning it never takes the focus, which would cut the switches off. */
export function TextField({ hint, error, style, ...field }: Props) {
  const { t } = useTranslation();
  const Input = useStore(useShell().fieldEntry.store, ({ required }) => required)
    ? ScannedInput
    : SystemInput;
  const searching = field.kind === 'search';
  return (
    <Field label={searching ? undefined : field.label} hint={hint} error={error} style={style}>
      <Row>
        <View style={flex.fill}>
          <Input placeholder={searching ? field.label : undefined} {...field} />
        </View>
        {searching && field.value !== '' && (
          <Button
            shape="icon"
            icon="close"
            label={t('common.clearSearch')}
            onSelect={() => field.onChange('')}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: corner.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
