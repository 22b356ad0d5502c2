import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';

import type { KeyLabelProps, KeyBackgroundProps } from './types';

/** The painted part of a key or a chip. It fills its cell and centres what is on it. */
export function KeyBackground({ children, ...paint }: KeyBackgroundProps) {
  return <View style={[styles.background, paint]}>{children}</View>;
}

export function KeyLabel(props: KeyLabelProps) {
  return <Text align="center" {...props} />;
}

const styles = StyleSheet.create({
  background: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
