import { useImperativeHandle, useRef, type ComponentPropsWithRef } from 'react';
import { ScrollView } from 'react-native';

import { usePaging } from '../select';

interface Props extends ComponentPropsWithRef<typeof ScrollView> {
  /** False where it follows a caret, or has page buttons of its own. */
  paged?: boolean;
}

/**
 * A ScrollView that a pointer can page. It stays still while its content fits: iOS would let an
 * unsteady finger drag it, which cancels the touch.
 */
export function Scroller({ ref, paged = true, onLayout, onContentSizeChange, onScroll, ...view }: Props) {
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => scroller.current!, []);
  const measured = usePaging(scroller, paged);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...view}
      ref={scroller}
      onLayout={(event) => {
        measured({ height: event.nativeEvent.layout.height });
        onLayout?.(event);
      }}
      onContentSizeChange={(width, contentHeight) => {
        measured({ contentHeight });
        onContentSizeChange?.(width, contentHeight);
      }}
      onScroll={(event) => {
        measured({ offset: event.nativeEvent.contentOffset.y });
        onScroll?.(event);
      }}
    />
  );
}
