import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card, Heading, ScanScope, Text, useSpoken } from '@/components/ui';
import { size, space, useTheme } from '@/theme';

interface Props {
  title: string;
  body: string;
  children: ReactNode;
}

function Body({ children }: { children: string }) {
  useSpoken(children);
  return <Text>{children}</Text>;
}

/** A question that stays above every dialog, and that the user's touch filters always apply to. */
export function TopCover({ title, body, children }: Props) {
  const { colors } = useTheme();
  return (
    <View role="dialog" aria-label={title} style={[styles.scrim, { backgroundColor: colors.scrim }]}>
      <ScanScope unfiltered={false} cue={title}>
        <Card taped style={[styles.card, { backgroundColor: colors.paper }]}>
          <ScrollView contentContainerStyle={styles.content}>
            <Heading preset="heading" tone="ink">
              {title}
            </Heading>
            <Body>{body}</Body>
            {children}
          </ScrollView>
        </Card>
      </ScanScope>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
  },
  card: { width: '100%', maxWidth: size.dialog, maxHeight: '100%', padding: space.sm },
  content: { gap: space.md, padding: space.sm },
});
