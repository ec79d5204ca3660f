import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { colors } from '../../theme';

interface AvatarProps {
  name: string;
  size?: number;
}

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map((word) => Array.from(word ?? '')[0]?.toUpperCase() ?? '').join('');
}

export function Avatar({ name, size = 40 }: AvatarProps): ReactElement {
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initialsOf(name)}
      size={size}
      color={colors.accentText}
      style={styles.avatar}
      labelStyle={[styles.initials, { fontSize: size * 0.34 }]}
    />
  );
}

const styles = StyleSheet.create({
  avatar: { backgroundColor: colors.accentWash },
  initials: { fontWeight: '700' },
});
