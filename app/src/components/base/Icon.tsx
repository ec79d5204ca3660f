import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, tones, type Tone } from '../../theme';
import { GLYPHS } from './glyphs';

export type IconName = keyof typeof GLYPHS | 'close';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
  filled?: boolean;
}

/** Decoration only: the control round it carries the name. */
export const Icon = memo(function Icon({ name, size = 20, tone, color, filled }: IconProps): ReactElement {
  // Iconsax has no bare cross, so its plus is turned.
  const Glyph = GLYPHS[name === 'close' ? 'add' : name];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={color ?? (tone ? tones[tone].text : colors.text)}
      variant={filled ? 'Bold' : 'Linear'}
      style={name === 'close' ? styles.turned : styles.plain}
    />
  );
});

const styles = StyleSheet.create({
  plain: { flexShrink: 0 },
  turned: { flexShrink: 0, transform: [{ rotate: '45deg' }, { scale: 1.3 }] },
});
