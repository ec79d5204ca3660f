import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { space, type Tone } from '../../theme';
import { Card } from '../base/Card';
import type { IconName } from '../base/Icon';
import { IconWell } from '../base/IconWell';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';

interface FigureCardProps {
  icon: IconName;
  tone: Tone;
  figure: string | number;
  label: string;
  caption?: string;
  onPress?: () => void;
  /** Under the figure and outside its button, so these may be buttons of their own. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A count or score. In a wrapping row, these share the width. */
export function FigureCard(props: FigureCardProps): ReactElement {
  const { icon, tone, figure, label, caption, onPress, children, style } = props;
  const content = (
    <>
      <IconWell icon={icon} tone={tone} />
      <Text variant="figure" tone={tone}>
        {figure}
      </Text>
      <Text variant="strong">{label}</Text>
      {caption !== undefined && <Text variant="caption">{caption}</Text>}
    </>
  );
  return (
    <Card gap={space.xs} style={[styles.card, style]}>
      {onPress ? (
        <Pressable
          aria-label={`${label}: ${figure}`}
          accessibilityHint={caption}
          onPress={onPress}
          style={styles.button}
        >
          {content}
        </Pressable>
      ) : (
        content
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 160, alignSelf: 'stretch' },
  button: { flexGrow: 1, gap: space.xs },
});
