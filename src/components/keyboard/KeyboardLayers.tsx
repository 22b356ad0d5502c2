import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/context';

import { FieldKeyboard } from './FieldKeyboard';
import { LargeMessage } from './LargeMessage';

/** What the Keyboard can lay over any screen. */
export function KeyboardLayers() {
  const { talk } = useRuntime();
  const large = useStore(talk.large);
  return (
    <>
      <FieldKeyboard />
      {large && <LargeMessage {...large} onClose={() => talk.showLarge(null)} />}
    </>
  );
}
