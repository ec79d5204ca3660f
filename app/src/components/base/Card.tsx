import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Inline } from './Stack';
import { SectionLabel } from './Text';

/** True on white, where a control is filled grey. On the page it is filled white. */
export const OnCardContext = createContext(false);

interface CardProps extends ViewProps {
  /** A section label at the top. */
  title?: string;
  /** Beside the title. */
  trailing?: ReactNode;
  gap?: number;
}

export function Card({
  title,
  trailing,
  gap = space.gap,
  style,
  children,
  ...props
}: CardProps): ReactElement {
  return (
    <View {...props} style={[styles.card, { gap }, style]}>
      <OnCardContext value>
        {title !== undefined && (
          <Inline spread>
            <SectionLabel style={styles.title}>{title}</SectionLabel>
            {trailing}
          </Inline>
        )}
        {children}
      </OnCardContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.panel, padding: space.card },
  title: { flexShrink: 1 },
});
