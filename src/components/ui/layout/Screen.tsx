import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/theme';

import { Button, type ButtonProps } from '../controls/Button';
import { useNoticePlace } from '../overlays/NoticeHost';
import { Title } from '../text/Title';
import { Column, flex, Row, useWindowShape } from './flex';
import { Panes } from './Panes';
import { Scroller } from './Scroller';

/** Leaves the screen. After a deep link or a reload there is nothing behind it, so it goes to `parent`. */
export function goBack(parent: Href = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

interface Props {
  title?: string;
  /** Shows Back: the screen's parent, or what leaving does. */
  back?: Href | (() => void);
  /** Controls at the end of the title row. */
  actions?: ReactNode;
  /** Scans the title row after the rest, for an action that a stray press must not reach. */
  actionsLast?: boolean;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** A second pane, such as a form's live preview. It shows only where there is room. */
  aside?: ReactNode;
  /** False for content that fits itself to the room, such as a paged grid. */
  scroll?: boolean;
  /** Uses the whole window, not a readable width. */
  wide?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  back,
  actions,
  actionsLast,
  footer,
  aside,
  scroll = true,
  wide,
  children,
}: Props) {
  const { t } = useTranslation();
  const { short, twoPanes } = useWindowShape();
  const split = twoPanes && Boolean(aside);
  const edge = short ? space.xs : space.md;
  const noticePlace = useNoticePlace();
  const column = [styles.column, !wide && !split && styles.readable];
  const content = [column, styles.content, { paddingVertical: Math.max(edge, space.sm) }];
  return (
    <View style={flex.fill}>
      {title !== undefined && (
        <View style={[column, { paddingTop: edge }]}>
          <Row order={actionsLast ? 1 : 0} style={styles.header}>
            {back !== undefined && (
              <Button
                shape="icon"
                icon="back"
                label={t('common.back')}
                onSelect={typeof back === 'function' ? back : () => goBack(back)}
              />
            )}
            <View {...noticePlace} style={styles.title}>
              <Title>{title}</Title>
            </View>
            {actions}
          </Row>
        </View>
      )}
      <Panes aside={split && <Scroller contentContainerStyle={[content, styles.aside]}>{aside}</Scroller>}>
        {scroll ? (
          <Scroller edged={Boolean(footer)} style={flex.fill} contentContainerStyle={[content, flex.grow]}>
            {children}
          </Scroller>
        ) : (
          <View style={[content, flex.fill]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.column, !split && styles.readable, styles.footer, { paddingBottom: edge }]}>
            {footer}
          </View>
        )}
      </Panes>
    </View>
  );
}

/** A footer's buttons, one above the other, or side by side in a low window. They are scanned alike either way. */
export function FooterButtons({ buttons }: { buttons: readonly (ButtonProps | false)[] }) {
  const { short } = useWindowShape();
  return (
    <Column gap="sm" style={short && styles.sideBySide}>
      {buttons.map(
        (button, place) => button && <Button key={place} {...button} style={short && flex.fill} />,
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  readable: { maxWidth: size.readable },
  header: { alignItems: 'center', minHeight: size.target },
  title: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  content: { gap: space.md },
  aside: { flexGrow: 1, paddingStart: space.sm },
  sideBySide: { flexDirection: 'row' },
  footer: { gap: space.sm, paddingTop: space.sm },
});
