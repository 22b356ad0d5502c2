import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { size, space, useTheme } from '@/theme';

import { Button } from '../controls/Button';
import { Card } from '../layout/Card';
import { Column, flex, PaneWidthContext, useWindowShape } from '../layout/flex';
import { Scroller } from '../layout/Scroller';
import { Heading } from '../text/Title';
import { Cover } from './Cover';

interface Props {
  title: string;
  onClose(): void;
  /** `question` is narrow and has no close button: its footer holds the way out. `full` does not scroll. */
  shape?: 'question' | 'form' | 'full';
  footer?: ReactNode;
  children?: ReactNode;
}

/** A sheet of paper over the screen, open for as long as it is mounted. */
export function Sheet({ title, onClose, shape = 'form', footer, children }: Props) {
  const { t } = useTranslation();
  const { colors, outlineWidth } = useTheme();
  const { short } = useWindowShape();
  const asking = shape === 'question';
  const maxWidth = asking && !short ? size.dialog : size.readable;
  const width = Math.min(useWindowDimensions().width - 2 * space.md, maxWidth) - 2 * outlineWidth;
  const content = <PaneWidthContext value={width}>{children}</PaneWidthContext>;
  const heading = (
    <Heading preset="heading" tone="ink" beside={asking ? 0 : size.target}>
      {title}
    </Heading>
  );
  const actions = footer && <Column gap="sm">{footer}</Column>;
  return (
    <Cover label={title} onClose={onClose} style={[styles.scrim, { backgroundColor: colors.scrim }]}>
      <Card
        taped
        style={[styles.sheet, shape === 'full' && flex.fill, { maxWidth, backgroundColor: colors.paper }]}
      >
        {!asking && (
          <View style={styles.header}>
            <View style={flex.fill}>{heading}</View>
            <Button shape="icon" icon="close" label={t('common.close')} onSelect={onClose} />
          </View>
        )}
        {shape === 'full' ? (
          <Column style={flex.fill}>{content}</Column>
        ) : (
          <Scroller edged style={styles.scroller} contentContainerStyle={styles.content}>
            {asking && heading}
            {content}
            {asking && actions}
          </Scroller>
        )}
        {!asking && actions}
      </Card>
    </Cover>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'center', padding: space.md },
  sheet: { width: '100%', maxHeight: '100%' },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // The margin leaves room for the scan outline, which a scroller would clip.
  scroller: { flexGrow: 0, margin: -space.sm },
  content: { gap: space.md, padding: space.sm },
});
