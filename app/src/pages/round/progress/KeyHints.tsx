import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Inline, Stack, SectionLabel, RowText } from '../../../components';
import { space } from '../../../theme';

const HINTS = [
  ['↑ ↓', 'round.keys.move'],
  ['1 2 3', 'round.keys.answer'],
  ['N', 'round.keys.note'],
  ['Esc', 'round.keys.leave'],
  ['P', 'round.nextPending'],
  ['U', 'round.undo'],
  ['F', 'round.addFinding.open'],
  ['Ctrl ↵', 'round.finish.complete'],
] as const;

export function KeyHints(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap={2} style={styles.hints}>
      <SectionLabel>{t('round.keys.title')}</SectionLabel>
      {HINTS.map(([keys, meaning]) => (
        <Inline key={keys}>
          <RowText variant="small" style={styles.keys}>
            {keys}
          </RowText>
          <RowText variant="caption">{t(meaning)}</RowText>
        </Inline>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  hints: { paddingHorizontal: space.card, paddingTop: space.xs },
  keys: { minWidth: 44 },
});
