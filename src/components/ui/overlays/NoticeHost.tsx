import { usePathname } from 'expo-router';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { LANGUAGES } from '@/lib/languages';
import { createListeners } from '@/lib/listeners';
import { useShell } from '@/runtime/context';
import type { Notice } from '@/stores/notices';
import { corner, size, space, useTheme } from '@/theme';

import { Icon } from '../icons/Icon';
import { flex } from '../layout/flex';
import { useInterfaceLang } from '../text/Directional';
import { Prose } from '../text/Prose';

const SHOWN_MS = { done: 2500, problem: 6000 };
const MS_PER_CHARACTER = 50;
/** A problem as fresh as this is the reason why the screen changed, so it goes along. */
const FRESH_MS = 500;

/** The narrowest title that a notice takes the place of. */
const LEAST_WIDTH = 220;

const createTitles = () => ({ views: new Set<RefObject<View | null>>(), layouts: createListeners<void>() });
type Titles = ReturnType<typeof createTitles>;
const TitlesContext = createContext<Titles | null>(null);

/** Props for a screen's title. Notices lie over it, or else below it, and so never on the Back or Call beside it. */
export function useNoticePlace() {
  const titles = use(TitlesContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    titles?.views.add(ref);
    return () => void titles?.views.delete(ref);
  }, [titles]);
  return { ref, onLayout: () => titles?.layouts.tell() };
}

function placeIn(layer: View | null, { views }: Titles, rightToLeft: boolean) {
  const whole = layer?.getBoundingClientRect();
  // The screen in front is the last to have opened.
  const title = Array.from(views, ({ current }) => current?.getBoundingClientRect()).findLast(
    (box) => box?.width,
  );
  if (!whole || !title) return null;
  if (title.width < LEAST_WIDTH) return { top: title.y + title.height - whole.y };
  const left = title.x - whole.x;
  const right = whole.width - left - title.width;
  return {
    top: title.y - whole.y - space.sm,
    start: rightToLeft ? right : left,
    end: rightToLeft ? left : right,
  };
}

function NoticeCard({ text, tone, overTitle }: Notice & { overTitle: boolean }) {
  const { colors, shadow } = useTheme();
  const paint = { backgroundColor: colors.ink, boxShadow: shadow.paper };
  return (
    <View role="alert" style={[styles.card, overTitle && styles.overTitle, paint]}>
      <Icon name={tone === 'done' ? 'chosen' : 'warning'} color={colors.raised} />
      <Prose beside={size.icon + size.target} preset="label" color={colors.raised} style={flex.shrink}>
        {text}
      </Prose>
    </View>
  );
}

function ShownNotice({ notice, titles, onHide }: { notice: Notice; titles: Titles; onHide(): void }) {
  const pathname = usePathname();
  const layer = useRef<View>(null);
  const [place, setPlace] = useState<ReturnType<typeof placeIn>>(null);
  const rightToLeft = LANGUAGES[useInterfaceLang()].direction === 'rtl';

  useLayoutEffect(() => {
    const visibilityTime = SHOWN_MS[notice.tone] + notice.text.length * MS_PER_CHARACTER;
    Toast.show({ props: notice, visibilityTime, onHide });
  }, [notice, onHide]);

  useLayoutEffect(() => {
    const measure = () => setPlace(placeIn(layer.current, titles, rightToLeft));
    measure();
    return titles.layouts.add(measure);
  }, [pathname, rightToLeft, titles]);

  const config: ToastConfig = {
    success: ({ isVisible, props }) =>
      isVisible && <NoticeCard {...(props as Notice)} overTitle={place?.start !== undefined} />,
  };
  return (
    <View ref={layer} collapsable={false} style={styles.layer} onLayout={() => titles.layouts.tell()}>
      <View style={[styles.place, place]}>
        <Toast config={config} swipeable={false} topOffset={space.sm} />
      </View>
    </View>
  );
}

function Notices({ titles }: { titles: Titles }) {
  const { clock, notices } = useShell();
  const pathname = usePathname();
  const problemAt = useRef(Infinity);
  const [notice, setNotice] = useState<Notice | null>(null);
  const hide = useCallback(() => setNotice(null), []);

  useEffect(
    () =>
      notices.store.subscribe(({ latest }) => {
        if (!latest) return;
        problemAt.current = latest.tone === 'problem' ? clock.elapsed() : Infinity;
        setNotice(latest);
        AccessibilityInfo.announceForAccessibility(latest.text);
      }),
    [clock, notices],
  );

  // A problem belongs to the screen on which it arose.
  useEffect(() => {
    if (clock.elapsed() - problemAt.current > FRESH_MS) hide();
  }, [clock, hide, pathname]);

  return notice && <ShownNotice notice={notice} titles={titles} onHide={hide} />;
}

/** Shows each notice over its children, for long enough to read it. Touches pass through it. */
export function NoticeHost({ children }: { children: ReactNode }) {
  const [titles] = useState(createTitles);
  return (
    <TitlesContext value={titles}>
      {children}
      <Notices titles={titles} />
    </TitlesContext>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  place: { position: 'absolute', top: space.xs, bottom: 0, start: space.lg, end: space.lg },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: size.dialog,
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.control,
    pointerEvents: 'none',
  },
  // No half of a word shows beside it.
  overTitle: { alignSelf: 'stretch', maxWidth: size.readable },
});
