import { useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { colors, radius, size, space, typography } from '../../theme';
import { OnCardContext } from '../base/Card';
import { Icon } from '../base/Icon';
import { IconButton } from './IconButton';

const PAUSE_MS = 250;
const LONGEST_SEARCH = 120;

interface SearchFieldProps {
  /** Called once typing pauses. */
  onSearch: (query: string) => void;
  initialQuery?: string;
  label?: string;
  /** 0 for a list that is already in memory. */
  pauseMs?: number;
  style?: StyleProp<ViewStyle>;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { onSearch, initialQuery = '', label = t('common.search'), pauseMs = PAUSE_MS, style } = props;
  const [text, setText] = useState(initialQuery);
  const [isFocused, setFocused] = useState(false);
  const onCard = useContext(OnCardContext);
  const search = useDebouncedCallback(onSearch, pauseMs);

  function change(next: string): void {
    setText(next);
    search(next.trim());
    if (next === '' || pauseMs === 0) search.flush();
  }

  return (
    <View style={[styles.field, onCard && styles.onCard, isFocused && styles.focused, style]}>
      <Icon name="search" size={18} tone="neutral" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={text}
        maxLength={LONGEST_SEARCH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={change}
        onSubmitEditing={() => search.flush()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          variant="quiet"
          onPress={() => change('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const BORDER = 1.5;

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minWidth: 150,
    minHeight: size.touch,
    paddingLeft: space.gap,
    borderRadius: radius.field,
    borderWidth: BORDER,
    borderColor: 'transparent',
    backgroundColor: colors.card,
  },
  onCard: { backgroundColor: colors.field },
  focused: { borderColor: colors.accent },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    width: 130,
    minHeight: size.touch,
    marginVertical: -BORDER,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: { marginVertical: -BORDER },
});
