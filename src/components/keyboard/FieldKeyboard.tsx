import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Cover, Ground, Text } from '@/components/ui';
import { useShell } from '@/runtime/context';
import { space } from '@/theme';

import { TextComposer } from './TextComposer';

/** Answers a text field that asks for Sayleaf's own keyboard. */
export function FieldKeyboard() {
  const { fieldEntry } = useShell();
  const request = useStore(fieldEntry.store, (state) => state.request);
  if (!request) return null;
  return (
    <Cover label={request.label} onClose={fieldEntry.close}>
      <Ground />
      <Text preset="label" tone="softInk" style={styles.label}>
        {request.label}
      </Text>
      <TextComposer {...request} onDone={fieldEntry.close} />
    </Cover>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: space.lg, paddingTop: space.sm } });
