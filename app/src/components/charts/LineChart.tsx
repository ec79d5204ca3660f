import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { colors, radius, size, space } from '../../theme';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';
import { axisTicks, unbrokenRuns } from './chartScale';

export interface ChartPoint {
  /** Under the point, such as a month. */
  label: string;
  /** Null leaves a gap. */
  value: number | null;
}

interface LineChartProps<Point extends ChartPoint> {
  /** What the chart shows, for a screen reader. */
  label: string;
  /** Evenly spaced, oldest first. Group a long series into weeks or months. */
  points: readonly Point[];
  /** Draws the line across points without a value, for a series that is sparse by nature. */
  joinsGaps?: boolean;
  formatValue: (value: number) => string;
  /** The most that a value can be, such as 100. */
  ceiling?: number;
  height?: number;
  /** A tapped point always shows its value. This is for doing more. */
  onPressPoint?: (point: Point) => void;
}

const INSET = { top: 30, bottom: 28, left: 40 };
const LABEL_WIDTH = 72;
const BUBBLE_WIDTH = 150;
/** Points closer than this are drawn as a bare line. */
const DOT_SPACING = 14;

export function LineChart<Point extends ChartPoint>(props: LineChartProps<Point>): ReactElement {
  const { label, points, joinsGaps, formatValue, ceiling, height = 230, onPressPoint } = props;
  const [width, setWidth] = useState(0);
  const [tapped, setTapped] = useState<number | null>(null);

  const ticks = axisTicks(
    points.flatMap(({ value }) => value ?? []),
    ceiling,
  );
  const [lowest = 0, highest = 1] = [ticks[0], ticks.at(-1)];
  const floor = height - INSET.bottom;
  const slot = (width - INSET.left) / Math.max(points.length, 1);
  const xAt = (index: number): number => INSET.left + slot * (index + 0.5);
  const yAt = (value: number): number =>
    floor - ((value - lowest) / (highest - lowest)) * (floor - INSET.top);
  const spots = points.map((point, index) =>
    point.value === null
      ? null
      : {
          point,
          index,
          x: xAt(index),
          y: yAt(point.value),
          text: `${point.label}: ${formatValue(point.value)}`,
        },
  );
  const labelEvery = Math.ceil((LABEL_WIDTH - 20) / Math.max(slot, 0.01));
  const bubble = tapped === null ? null : spots[tapped];
  const centredOn = (x: number, span: number): number => Math.max(0, Math.min(x - span / 2, width - span));

  return (
    <View
      role="group"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <Svg aria-hidden width={width} height={height} style={styles.placed}>
            {ticks.map((tick) => (
              <Line
                key={tick}
                x1={INSET.left}
                x2={width}
                y1={yAt(tick)}
                y2={yAt(tick)}
                stroke={colors.hairline}
              />
            ))}
            {unbrokenRuns(joinsGaps ? spots.filter(Boolean) : spots).map((run) => {
              const line = `M${run.map(({ x, y }) => `${x} ${y}`).join('L')}`;
              return (
                <G key={run[0]?.index}>
                  <Path d={`${line}V${floor}H${run[0]?.x}Z`} fill={colors.accent} fillOpacity={0.12} />
                  <Path d={line} fill="none" stroke={colors.accent} strokeWidth={3} strokeLinejoin="round" />
                  {run
                    .filter(({ index }) => slot >= DOT_SPACING || run.length === 1 || index === tapped)
                    .map(({ index, x, y }) => (
                      <Circle
                        key={index}
                        cx={x}
                        cy={y}
                        r={4.5}
                        fill={index === tapped ? colors.accent : colors.card}
                        stroke={colors.accent}
                        strokeWidth={2}
                      />
                    ))}
                </G>
              );
            })}
          </Svg>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            {ticks.map((tick) => (
              <Text key={tick} variant="caption" style={[styles.axis, { top: yAt(tick) - 9 }]}>
                {tick}
              </Text>
            ))}
            {points.map(
              (point, index) =>
                index % labelEvery === 0 && (
                  <Text
                    key={index}
                    variant="caption"
                    centred
                    numberOfLines={1}
                    style={[styles.axis, styles.under, { left: xAt(index) - LABEL_WIDTH / 2 }]}
                  >
                    {point.label}
                  </Text>
                ),
            )}
            {bubble && (
              <View
                style={[styles.bubbleSlot, { top: bubble.y - 34, left: centredOn(bubble.x, BUBBLE_WIDTH) }]}
              >
                <Text variant="small" color={colors.onPrimary} numberOfLines={1} style={styles.bubble}>
                  {bubble.text}
                </Text>
              </View>
            )}
          </View>
          {spots.map(
            (spot) =>
              spot && (
                <Pressable
                  key={spot.index}
                  aria-label={spot.text}
                  onPress={() => {
                    setTapped(spot.index);
                    onPressPoint?.(spot.point);
                  }}
                  style={[styles.column, { left: spot.x - slot / 2, width: slot }]}
                />
              ),
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  axis: { position: 'absolute', fontSize: 12 },
  under: { bottom: 0, width: LABEL_WIDTH },
  column: { position: 'absolute', top: 0, bottom: 0, minHeight: size.touch },
  bubbleSlot: { position: 'absolute', width: BUBBLE_WIDTH, alignItems: 'center' },
  bubble: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.well,
    backgroundColor: colors.primary,
  },
});
