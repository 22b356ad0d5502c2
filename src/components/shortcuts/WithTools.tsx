import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, flex, useWindowShape } from '@/components/ui';
import { size, space } from '@/theme';

interface Props {
  tools: ReactNode;
  children: ReactNode;
}

/** Fills its parent with something to look at. Its buttons go below it, or beside it on a phone on its side. */
export function WithTools({ tools, children }: Props) {
  const { short, landscape } = useWindowShape();
  const beside = short && landscape;
  return (
    <View style={[styles.whole, beside && styles.sideBySide]}>
      <Column style={flex.fill}>{children}</Column>
      {tools && (
        <Column gap="sm" style={beside && styles.side}>
          {tools}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1, gap: space.md },
  sideBySide: { flexDirection: 'row', gap: space.lg },
  side: { width: size.target * 5 + space.xxl, justifyContent: 'flex-end' },
});
