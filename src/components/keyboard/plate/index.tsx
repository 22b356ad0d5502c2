import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';

import type { LetteringProps, PlateProps } from './types';

/** The painted part of a key or a chip. It fills its cell and centres what is on it. */
export function Plate({ children, ...paint }: PlateProps) {
  return <View style={[styles.plate, paint]}>{children}</View>;
}

export function Lettering(props: LetteringProps) {
  return <Text align="center" {...props} />;
}

const styles = StyleSheet.create({
  plate: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
