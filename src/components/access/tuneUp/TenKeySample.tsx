import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { KeyPad } from '@/components/keyboard/keys/KeyPad';
import { Text } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { keysFor } from '@/services/talk';
import { size } from '@/theme';

/** The ten keys, writing into a line that is thrown away. */
export function TenKeySample() {
  const { languages, talk } = useRuntime();
  const [{ writer, layout, lang }] = useState(() => {
    const { active } = languages.store.getState();
    return { lang: active, writer: talk.newWriter({ lang: active }), layout: keysFor(active, 'tenKey') };
  });
  return (
    <>
      <Text preset="strong" lang={lang} numberOfLines={1}>
        {useStore(writer.store, ({ message }) => message.text) || '…'}
      </Text>
      <View style={styles.keys}>
        <KeyPad writer={writer} layout={layout} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ keys: { height: 4 * size.row } });
