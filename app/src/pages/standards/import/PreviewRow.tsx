import type { ImportKind } from '@hqms/domain/standards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckMark, Icon, Pressable, Stack, Text } from '../../../components';
import { colors, radius, size, space } from '../../../theme';
import { EntryText } from '../parts/EntryRow';
import type { Line } from './lines';

interface PreviewRowProps {
  kind: ImportKind;
  line: Line;
  onToggle: (row: number) => void;
}

export function PreviewRow({ kind, line, onToggle }: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const number = <Text variant="caption">{t('standards.import.row', { row: line.row })}</Text>;
  if (line.type === 'skipped') {
    return (
      <View style={[styles.row, styles.skipped]}>
        <Icon name="minus" size={24} tone="neutral" />
        <Stack fill gap={2}>
          <Text tone="neutral">{line.text}</Text>
          <Text variant="label">{t(`errors.${line.code}`)}</Text>
        </Stack>
        {number}
      </View>
    );
  }

  const isChecklist = kind === 'checklist';
  return (
    <Pressable
      role="checkbox"
      aria-checked={line.ticked}
      onPress={() => onToggle(line.row)}
      style={[styles.row, line.type === 'heading' && styles.heading, !line.ticked && styles.skipped]}
    >
      <CheckMark checked={line.ticked} />
      {line.type === 'heading' ? (
        <Stack fill gap={2}>
          <Text variant="small">{t('standards.import.heading')}</Text>
          <Text variant="strong">{line.text}</Text>
        </Stack>
      ) : (
        <EntryText
          text={line.question}
          note={isChecklist ? line.guidance : null}
          reference={[line.ref, isChecklist && line.section].filter(Boolean).join(' · ') || null}
        />
      )}
      {number}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: size.touch,
    marginBottom: space.sm,
    padding: space.gap,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.card,
  },
  heading: { backgroundColor: colors.accentWash },
  skipped: { backgroundColor: 'transparent', borderColor: colors.hairline },
});
