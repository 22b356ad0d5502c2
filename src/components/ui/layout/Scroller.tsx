import type { ComponentPropsWithRef } from 'react';
import { ScrollView } from 'react-native';

/** Stays still while its content fits. iOS would let an unsteady finger drag it, which cancels the touch. */
export function Scroller(props: ComponentPropsWithRef<typeof ScrollView>) {
  return <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" {...props} />;
}
