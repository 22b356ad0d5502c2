import { StyleSheet } from 'react-native';

import { size, space } from '@/theme';

import { PaneWidthContext, Row, useWindowShape } from '../layout/flex';
import type { ScanGroupProps } from '../select';
import { Button, type ButtonProps } from './Button';

const ACTION_WIDTH = space.xs + size.target + space.sm;

/** A row of a RowCard that has an icon button of its own at the end. */
export function RowWithAction({ action, children, ...group }: ScanGroupProps & { action: ButtonProps }) {
  const { width } = useWindowShape();
  return (
    <Row {...group} gap="xs" style={styles.row}>
      <PaneWidthContext value={width - ACTION_WIDTH}>{children}</PaneWidthContext>
      <Button shape="icon" {...action} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'center', paddingEnd: space.sm } });
