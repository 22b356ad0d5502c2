import { lazy } from 'react';

const TuneUpScreen = lazy(async () => ({
  default: (await import('@/components/access/tuneUp/TuneUpScreen')).TuneUpScreen,
}));

export default function TuneUpRoute() {
  return <TuneUpScreen />;
}
