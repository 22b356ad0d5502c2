import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { KeyPad } from '@/components/keyboard/keys/KeyPad';
import { Text, useBox, useWindowShape } from '@/components/ui';
import { clamp } from '@/lib/clamp';
import { useRuntime } from '@/runtime/context';
import { keysFor } from '@/services/talk';
import { size } from '@/theme';

/** Of the window's height, which leaves Keep in view on a small phone. */
const ROW_SHARE = 0.08;

/** The ten keys, writing into a line that is thrown away. */
export function TenKeySample() {
  const { languages, talk } = useRuntime();
  const { height } = useWindowShape();
  const [box, onLayout] = useBox();
  const [{ writer, layout, lang }] = useState(() => {
    const { active } = languages.store.getState();
    return { lang: active, writer: talk.newWriter({ lang: active }), layout: keysFor(active, 'tenKey') };
  });
  return (
    <>
      <Text preset="strong" lang={lang} numberOfLines={1}>
        {useStore(writer.store, ({ message }) => message.text) || '…'}
      </Text>
      <View style={{ height: 4 * clamp(height * ROW_SHARE, size.target, size.row) }} onLayout={onLayout}>
        {box && <KeyPad {...box} writer={writer} layout={layout} />}
      </View>
    </>
  );
}
