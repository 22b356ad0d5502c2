import { lazy } from 'react';

import { WhenLoaded } from '@/components/phrases/WhenLoaded';

const PinnedScreen = lazy(async () => ({
  default: (await import('@/components/shortcuts/PinnedScreen')).PinnedScreen,
}));

export default function PinnedRoute() {
  return (
    <WhenLoaded>
      <PinnedScreen />
    </WhenLoaded>
  );
}
