import Svg, { G, Path } from 'react-native-svg';

import { MARK, useTheme } from '@/theme';

export function LeafMark({ size }: { size: number }) {
  const { colors, plain } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G
        stroke={plain ? colors.ink : MARK.ink}
        strokeWidth={MARK.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={MARK.leaf} fill={plain ? 'none' : MARK.fill} />
        <Path d={MARK.veins} fill="none" />
      </G>
    </Svg>
  );
}
