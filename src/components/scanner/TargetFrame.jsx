import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const SIZE = 240;
const ARM = 28;
const STROKE_WIDTH = 3;

const MIN = STROKE_WIDTH / 2;
const MAX = SIZE - MIN;
const CORNER_PATHS = [
  `M${MIN} ${MIN + ARM}V${MIN}h${ARM}`,
  `M${MAX - ARM} ${MIN}H${MAX}v${ARM}`,
  `M${MAX} ${MAX - ARM}V${MAX}h${-ARM}`,
  `M${MIN + ARM} ${MAX}H${MIN}v${-ARM}`,
];

export function TargetFrame() {
  const { colors } = useTheme();
  return (
    <Svg height={SIZE} width={SIZE}>
      <Path
        d={CORNER_PATHS.join('')}
        fill="none"
        stroke={colors.brandFill}
        strokeLinecap="round"
        strokeWidth={STROKE_WIDTH}
      />
    </Svg>
  );
}
