import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Heading, SpokenText, ScanScope, Scroller, useWindowShape } from '@/components/ui';
import { useNoticePlace } from '@/components/ui/overlays/NoticeHost';
import { useDismissal } from '@/components/ui/overlays/useDismissal';
import { size, space, useTheme } from '@/theme';

interface Props {
  title: string;
  body?: string;
  onClose(): void;
  /** Stays in view, however long the rest is. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A question that stays above every dialog. */
export function TopCover({ title, body, onClose, footer, children }: Props) {
  const { colors } = useTheme();
  const maxWidth = useWindowShape().short ? size.readable : size.dialog;
  const dialog = useRef<View>(null);
  const noticePlace = useNoticePlace();
  useDismissal(dialog, onClose);
  return (
    <View
      ref={dialog}
      tabIndex={-1}
      role="dialog"
      aria-label={title}
      style={[styles.scrim, { backgroundColor: colors.scrim }]}
    >
      <View {...noticePlace} collapsable={false} style={styles.notices} />
      <ScanScope cue={title}>
        <Card taped style={[styles.card, { maxWidth, backgroundColor: colors.paper }]}>
          <Scroller edged contentContainerStyle={styles.content}>
            <Heading preset="heading" tone="ink">
              {title}
            </Heading>
            {body !== undefined && <SpokenText>{body}</SpokenText>}
            {children}
          </Scroller>
          {footer && <View style={styles.content}>{footer}</View>}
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
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // At the very top, since the title of the screen beneath may lie level with a button here.
  notices: { position: 'absolute', top: space.sm, start: space.lg, end: space.lg },
  card: { width: '100%', maxHeight: '100%', padding: space.sm },
  content: { gap: space.md, padding: space.sm },
});
