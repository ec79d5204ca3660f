import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Text } from '../base/Text';
import { Chip } from './Chip';
import type { Option } from './option';

interface StatusTabsProps<Value> {
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
  /** Names the group for a screen reader. "Status" unless given. */
  label?: string;
}

/** The tabs over a list, each with its count. They scroll sideways when they do not fit. */
export function StatusTabs<Value>({ options, value, onChange, label }: StatusTabsProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="tablist" aria-label={label ?? t('common.status')} style={styles.tabs}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Chip
              key={String(option.value)}
              role="tab"
              label={option.label}
              selected={selected}
              onPress={() => onChange(option.value)}
            >
              {option.count !== undefined && (
                <View style={[styles.count, selected && styles.selectedCount]}>
                  <Text variant="small" color={selected ? colors.onPrimary : undefined} centred>
                    {option.count}
                  </Text>
                </View>
              )}
            </Chip>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
  tabs: { flexDirection: 'row', gap: space.sm },
  count: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.field,
  },
  selectedCount: { backgroundColor: colors.accentText },
});
