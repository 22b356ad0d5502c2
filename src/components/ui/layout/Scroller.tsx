import { useEffect, useImperativeHandle, useRef, type ComponentPropsWithRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTheme } from '@/theme';

import { usePaging } from '../select';
import { reveal } from '../select/reveal';

interface Props extends ComponentPropsWithRef<typeof ScrollView> {
  /** False where it follows a caret, or has page buttons of its own. */
  paged?: boolean;
  /** Draws a line where its content is cut. Buttons or a margin just below would make it look complete. */
  edged?: boolean;
}

/**
 * A ScrollView that a pointer can page. It stays still while its content fits: iOS would let an
 * unsteady finger drag it, which cancels the touch.
 */
export function Scroller({
  ref,
  paged = true,
  edged,
  style,
  onLayout,
  onContentSizeChange,
  onScroll,
  ...view
}: Props) {
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => scroller.current!, []);
  const { measured, moreBelow } = usePaging(scroller, paged);
  const { colors } = useTheme();
  const edge = edged && {
    borderBottomWidth: 1,
    borderBottomColor: moreBelow ? colors.outline : 'transparent',
  };
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...view}
      ref={scroller}
      style={[style, edge]}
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

/** A part of a Scroller's content, which is scrolled into sight when it becomes `wanted`. */
export function InSight({ wanted, children }: { wanted?: boolean; children: ReactNode }) {
  const view = useRef<View>(null);
  useEffect(() => {
    if (wanted && view.current) reveal(view.current);
  }, [wanted]);
  return <View ref={view}>{children}</View>;
}
