import { Children, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, size, space, tones } from '../../theme';
import { Text } from '../base/Text';
import { useFirstError } from './firstError';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame(props: FieldProps & { children: ReactNode }): ReactElement {
  const { label, hideLabel, optional, hint, error, style, children } = props;
  const { t } = useTranslation();
  const field = useFirstError(error !== undefined);
  return (
    <View ref={field} style={[styles.frame, style]}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
          {optional && <Text variant="caption"> · {t('common.optional')}</Text>}
        </Text>
      )}
      {children}
      {error !== undefined ? (
        <Text variant="caption" tone="bad" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

/** Fields side by side where they fit. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

/** The filled, borderless box that every field shares. */
export const fieldBox = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    minHeight: size.control,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.card },
  wrong: { borderColor: tones.bad.text },
  disabled: { opacity: 0.6 },
});

const styles = StyleSheet.create({
  frame: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 220, minWidth: 0 },
});
