import { StyleSheet, View } from 'react-native';

import { flex, LeafMark, Title } from '@/components/ui';
import { APP_NAME } from '@/lib/appName';
import { size, space } from '@/theme';

export function Brand() {
  return (
    <View style={styles.brand}>
      <LeafMark size={space.xxl} />
      <View style={flex.fill}>
        <Title lang="en">{APP_NAME}</Title>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingStart: space.xs,
  },
});
