import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme';

const GLOWS = [
  { cx: '82%', cy: '4%', opacity: 0.36 },
  { cx: '20%', cy: '84%', opacity: 0.22 },
];

/** The two faint warm lights behind every page. */
export const Glow = memo(function Glow(): ReactElement {
  // A browser will not paint a gradient whose namesake sits in a hidden screen.
  const id = `glow${useId().replace(/\W/g, '')}`;
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        {GLOWS.map(({ cx, cy, opacity }, index) => (
          <RadialGradient key={index} id={id + index} cx={cx} cy={cy} fx={cx} fy={cy} r="65%">
            <Stop offset={0} stopColor={colors.glow} stopOpacity={opacity} />
            <Stop offset={0.45} stopColor={colors.glow} stopOpacity={opacity / 2.5} />
            <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {GLOWS.map((_, index) => (
        <Rect key={index} width="100%" height="100%" fill={`url(#${id}${index})`} />
      ))}
    </Svg>
  );
});
