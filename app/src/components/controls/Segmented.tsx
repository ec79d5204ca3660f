import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, useLayout } from '../../theme';
import { OnCardContext } from '../base/Card';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import type { Option } from './option';

interface SegmentedProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the views of one screen. On a phone it takes the whole width. */
export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>): ReactElement {
  const onCard = useContext(OnCardContext);
  const { isPhone } = useLayout();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, onCard && styles.onCard, isPhone && styles.full]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isPhone && styles.tight, selected && styles.selected]}
          >
            <Text variant="label" color={selected ? colors.onPrimary : undefined} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderRadius: radius.button, backgroundColor: colors.card },
  onCard: { backgroundColor: colors.field },
  full: { width: '100%' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: size.touch,
    paddingHorizontal: 14,
    borderRadius: radius.field,
  },
  tight: { paddingHorizontal: space.xs },
  selected: { backgroundColor: colors.primary },
});
