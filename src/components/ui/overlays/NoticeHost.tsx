import { usePathname } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createListeners } from '@/lib/listeners';
import { useShell } from '@/runtime/context';
import type { Notice } from '@/stores/notices';
import { corner, size, space, useTheme } from '@/theme';

import { Icon } from '../icons/Icon';
import { flex } from '../layout/flex';
import { Prose } from '../text/Prose';

const SHOWN_MS = { done: 2500, problem: 6000 };
const MS_PER_CHARACTER = 50;
/** A problem as fresh as this is the reason why the screen changed, so it goes along. */
const FRESH_MS = 500;

const createClearance = () => ({
  views: new Set<RefObject<View | null>>(),
  changes: createListeners<void>(),
});
type Clearance = ReturnType<typeof createClearance>;
const ClearanceContext = createContext<Clearance | null>(null);

/** Props for a title row. Notices show below it, so they never cover its Back or Call. */
export function useClearOfNotices() {
  const clearance = use(ClearanceContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    clearance?.views.add(ref);
    return () => void clearance?.views.delete(ref);
  }, [clearance]);
  return { ref, onLayout: () => clearance?.changes.tell() };
}

function NoticeCard({ text, tone }: Notice) {
  const { colors, shadow } = useTheme();
  return (
    <View role="alert" style={[styles.card, { backgroundColor: colors.ink, boxShadow: shadow.paper }]}>
      <Icon name={tone === 'done' ? 'chosen' : 'warning'} color={colors.raised} />
      <Prose beside={size.icon} preset="label" color={colors.raised} style={flex.shrink}>
        {text}
      </Prose>
    </View>
  );
}

const config: ToastConfig = {
  success: ({ isVisible, props }) => isVisible && <NoticeCard {...(props as Notice)} />,
};

function Notices({ clearance }: { clearance: Clearance }) {
  const { clock, notices } = useShell();
  const pathname = usePathname();
  const layer = useRef<View>(null);
  const problemAt = useRef(Infinity);
  const [showing, setShowing] = useState(false);
  const [top, setTop] = useState(0);

  useEffect(
    () =>
      notices.store.subscribe(({ latest }) => {
        if (!latest) return;
        problemAt.current = latest.tone === 'problem' ? clock.elapsed() : Infinity;
        setShowing(true);
        Toast.show({
          props: latest,
          visibilityTime: SHOWN_MS[latest.tone] + latest.text.length * MS_PER_CHARACTER,
          onHide: () => setShowing(false),
        });
        AccessibilityInfo.announceForAccessibility(latest.text);
      }),
    [clock, notices],
  );

  // A problem belongs to the screen on which it arose.
  useEffect(() => {
    if (clock.elapsed() - problemAt.current > FRESH_MS) Toast.hide();
  }, [clock, pathname]);

  useLayoutEffect(() => {
    if (!showing) return;
    function measure() {
      const origin = layer.current?.getBoundingClientRect().y ?? 0;
      const bottoms = Array.from(clearance.views, (view) => {
        const { y, height } = view.current?.getBoundingClientRect() ?? { y: 0, height: 0 };
        return y + height - origin;
      });
      setTop(Math.max(0, ...bottoms));
    }
    measure();
    return clearance.changes.add(measure);
  }, [clearance, pathname, showing]);

  return (
    <View ref={layer} collapsable={false} style={styles.layer}>
      <View style={[styles.layer, styles.below, { top }]}>
        <Toast config={config} swipeable={false} topOffset={space.sm} />
      </View>
    </View>
  );
}

/** Shows each notice over its children, for long enough to read it. Touches pass through it. */
export function NoticeHost({ children }: { children: ReactNode }) {
  const [clearance] = useState(createClearance);
  return (
    <ClearanceContext value={clearance}>
      {children}
      <Notices clearance={clearance} />
    </ClearanceContext>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0, start: 0, end: 0, pointerEvents: 'none' },
  // A notice slides in from above, and must not cross the title row on its way.
  below: { overflow: 'hidden' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: size.dialog,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.control,
    pointerEvents: 'none',
  },
});
