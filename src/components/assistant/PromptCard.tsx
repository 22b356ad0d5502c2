import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PassageText } from '@/components/shortcuts/PassageText';
import { flex, Heading, useWindowShape } from '@/components/ui';
import type { Passage } from '@/services/speech/types';
import { corner, space, useTheme } from '@/theme';

interface Props {
  heading: string;
  message: Passage;
  /** A button at the end. */
  children?: ReactNode;
}

/** A reminder of the message that is being asked about. */
export function PromptCard({ heading, message, children }: Props) {
  const { colors, outlineWidth } = useTheme();
  const { short } = useWindowShape();
  if (message.text === '') return null;
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.paper, borderColor: colors.outline, borderWidth: outlineWidth },
      ]}
    >
      <View style={flex.fill}>
        <Heading>{heading}</Heading>
        <PassageText {...message} preset="input" numberOfLines={short ? 1 : 3} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: corner.control,
    borderStyle: 'dashed',
  },
});
