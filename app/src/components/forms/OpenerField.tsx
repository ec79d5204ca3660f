import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';
import { fieldBox, FieldFrame, type FieldProps } from './FieldFrame';

interface OpenerFieldProps extends FieldProps {
  /** The value in words. */
  text: string | undefined;
  placeholder?: string;
  icon: IconName;
  onOpen: () => void;
  onClear?: () => void;
  /** The dialog, while it is open. */
  children: ReactNode;
}

/** A field whose value is chosen in a dialog. */
export function OpenerField(props: OpenerFieldProps): ReactElement {
  const { text, placeholder, icon, onOpen, onClear, children, ...frame } = props;
  const { label, error, disabled } = frame;
  const { t } = useTranslation();
  return (
    <FieldFrame {...frame}>
      <View style={[fieldBox.box, error !== undefined && fieldBox.wrong, disabled && fieldBox.disabled]}>
        <Pressable
          aria-label={text ? `${label}: ${text}` : label}
          accessibilityHint={error}
          disabled={disabled}
          onPress={onOpen}
          style={styles.opener}
        >
          <Text tone={text ? undefined : 'neutral'} numberOfLines={2} style={styles.text}>
            {text || (placeholder ?? t('common.choose'))}
          </Text>
          <Icon name={icon} size={18} tone="neutral" />
        </Pressable>
        {onClear && text && !disabled ? (
          <IconButton
            icon="close"
            label={t('common.form.clearField', { label })}
            variant="quiet"
            onPress={onClear}
          />
        ) : null}
      </View>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 45,
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    outlineOffset: -3,
  },
  text: { flex: 1 },
});
