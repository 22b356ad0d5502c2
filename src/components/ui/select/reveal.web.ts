import type { View } from 'react-native';

import { space } from '@/theme';

/** Scrolls a view into sight, with room for its outline. */
export function reveal(view: View) {
  const element = view as unknown as HTMLElement;
  element.style.scrollMarginBlock = `${space.lg}px`;
  element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
}
