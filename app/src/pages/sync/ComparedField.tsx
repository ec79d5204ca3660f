import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../../components/base/Stack';
import { SectionLabel, Text } from '../../components/base/Text';
import { radius, space, tones } from '../../theme';
import type { Comparison } from './wording';

const TONES = { mine: 'accent', theirs: 'progress' } as const;

interface ComparedFieldProps {
  comparison: Comparison;
}

export function ComparedField({ comparison }: ComparedFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label } = comparison;
  return (
    <Stack gap={space.xs}>
      <SectionLabel aria-level={3}>{label}</SectionLabel>
      <View style={styles.sides}>
        {(['mine', 'theirs'] as const).map((side) => {
          const value = comparison[side];
          if (value === null) return null;
          const name = t(`sync.conflict.${side}`);
          return (
            <View
              key={side}
              accessible
              role="group"
              aria-label={t('sync.conflict.value', { field: label, side: name, value })}
              style={[styles.side, { backgroundColor: tones[TONES[side]].wash }]}
            >
              <Text variant="small" tone={TONES[side]}>
                {name}
              </Text>
              <Text selectable>{value}</Text>
            </View>
          );
        })}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: space.sm },
  side: { flex: 1, gap: 2, borderRadius: radius.field, padding: space.gap },
});
