import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { KeyboardPreview } from '@/components/keyboard/KeyboardPreview';
import { Ground, useMethodNeeds, useRaised } from '@/components/ui';
import { useRuntime, useSettings } from '@/runtime/context';
import { arrangementOf } from '@/services/talk';
import { corner, space } from '@/theme';

import { Themed } from './Themed';

/** A picture of the Keyboard, on a card with the user's own ground. */
export function PreviewCard(keyboard: ComponentProps<typeof KeyboardPreview>) {
  return (
    <View style={[styles.card, useRaised()]}>
      <Themed>
        <Ground />
        <KeyboardPreview {...keyboard} />
      </Themed>
    </View>
  );
}

/** The same with all the keys that this device would show. */
export function OwnKeyboardCard() {
  const type = useStore(useRuntime().keyboardType);
  const arrangement = arrangementOf(type, useSettings('typing').letterOrder, useMethodNeeds().scanOrder);
  return <PreviewCard keyRows={arrangement ? Infinity : 0} arrangement={arrangement ?? undefined} />;
}

const styles = StyleSheet.create({
  card: { padding: space.sm, borderRadius: corner.card, overflow: 'hidden' },
});
