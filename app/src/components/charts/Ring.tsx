import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, tones, type Tone } from '../../theme';
import { Island } from '../base/Island';
import { RowText } from '../base/Text';
import { clampShare } from './ProgressBar';

interface RingProps {
  /** From 0 to 1. */
  value: number;
  /** The figure in the middle. */
  label: string;
  caption?: string;
  tone?: Tone;
  size?: number;
  /** Written in place of `label`, which still sets its size: a figure that redraws by itself. */
  children?: ReactNode;
}

export const Ring = memo(function Ring(props: RingProps): ReactElement {
  const { value, label, caption, tone = 'accent', size = 116, children = label } = props;
  const fontSize = Math.round(size / Math.max(5, label.length * 0.95));
  return (
    <View accessible style={{ width: size, height: size }}>
      <Arc share={clampShare(value)} tone={tone} size={size} />
      <Island style={[styles.middle, { padding: thicknessAt(size) + 2 }]}>
        <RowText
          variant="figure"
          maxFontSizeMultiplier={1.1}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {children}
        </RowText>
        {caption !== undefined && <Caption text={caption} />}
      </Island>
    </View>
  );
});

const thicknessAt = (size: number): number => Math.round(size / 10.5);

const Arc = memo(function Arc({
  share,
  tone,
  size,
}: {
  share: number;
  tone: Tone;
  size: number;
}): ReactElement {
  const strokeWidth = thicknessAt(size);
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - strokeWidth / 2, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <Svg aria-hidden width={size} height={size} style={styles.drawing}>
      <Circle {...circle} stroke={colors.hairline} />
      {share > 0 && (
        <Circle
          {...circle}
          stroke={tones[tone].fill}
          strokeLinecap="round"
          strokeDasharray={`${length * share} ${length}`}
        />
      )}
    </Svg>
  );
});

const Caption = memo(function Caption({ text }: { text: string }): ReactElement {
  return (
    <RowText variant="caption" centred maxFontSizeMultiplier={1.1} style={styles.caption}>
      {text}
    </RowText>
  );
});

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
  caption: { fontSize: 11, lineHeight: 14 },
});
