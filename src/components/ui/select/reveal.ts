import type { ScrollView, View } from 'react-native';

import { space } from '@/theme';

/** Scrolls a view into sight. A ScrollView's element carries its methods, so it is found by them. */
export function reveal(view: View) {
  let scroller = view.parentElement;
  while (scroller && !('scrollTo' in scroller)) scroller = scroller.parentElement;
  const content = scroller?.lastElementChild?.getBoundingClientRect();
  if (!scroller || !content) return;

  const port = scroller.getBoundingClientRect();
  const { top, bottom } = view.getBoundingClientRect();
  if (top >= port.top && bottom <= port.bottom) return;
  const by = Math.min(top - port.top - space.lg, bottom - port.bottom + space.lg);
  (scroller as unknown as ScrollView).scrollTo({ y: port.top - content.top + by, animated: false });
}
