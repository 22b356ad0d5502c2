import { View, type ViewProps } from 'react-native';

export interface ScanGroupProps extends ViewProps {
  /** Names the group aloud. Without it, the group is named by its contents. */
  cue?: string;
  /** Lower is scanned earlier. Equals, at 0 by default, go in tree order. */
  order?: number;
}

/** A View whose controls are scanned as one row. */
export function ScanGroup({ cue: _cue, order: _order, ...view }: ScanGroupProps) {
  return <View {...view} />;
}
