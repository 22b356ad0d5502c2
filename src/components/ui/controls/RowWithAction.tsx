import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { Row } from '../layout/flex';
import type { ScanGroupProps } from '../select';
import { Button, type ButtonProps } from './Button';

/** A row of a RowCard that has an icon button of its own at the end. */
export function RowWithAction({ action, children, ...group }: ScanGroupProps & { action: ButtonProps }) {
  return (
    <Row {...group} gap="xs" style={styles.row}>
      {children}
      <Button shape="icon" {...action} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'center', paddingEnd: space.sm } });
