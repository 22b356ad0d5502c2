import { StyleSheet } from 'react-native';

import { size, widthInEms } from '@/theme';

import type { IconName } from '../icons/registry';
import { useWindowShape } from '../layout/flex';
import { useTextStyle } from '../text/Text';
import { Button, type ButtonProps } from './Button';

interface Props extends ButtonProps {
  icon: IconName;
  /** Two other buttons share the row. */
  crowded?: boolean;
}

/** The most of the window's width that the label may take. */
const LABEL_SHARE = { usual: 0.2, crowded: 0.1 };

/** A button beside a title. It drops a label that would squeeze the title. */
export function TitleButton({ crowded, ...button }: Props) {
  const needed = widthInEms(button.label) * useTextStyle({ preset: 'strong' }).fontSize;
  const room = useWindowShape().width * LABEL_SHARE[crowded ? 'crowded' : 'usual'];
  return <Button preset="strong" style={styles.level} {...button} shape={needed > room ? 'icon' : 'row'} />;
}

// As high as Back, even as the screen's main action.
const styles = StyleSheet.create({ level: { minHeight: size.target } });
