import type { HistoryEntry } from '@hqms/domain/history';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconWell, Inline, Stack, Text } from '../../components';
import { space } from '../../theme';
import { ChangeLine } from './ChangeLine';
import { changesOf, type Wording } from './changes';
import { headlineOf } from './headline';

interface EntryCardProps {
  entry: HistoryEntry;
  /** False for the record that the screen is already about. */
  showsSubject: boolean;
  wording: Wording;
}

/** A change that took longer than this to arrive was made offline, and both times are told. */
const PROMPT_MS = 5 * 60_000;

export function EntryCard({ entry, showsSubject, wording }: EntryCardProps): ReactElement {
  const { t, format } = wording;
  const { text, icon, tone } = headlineOf(entry, wording);
  const isLate = Date.parse(entry.at) - Date.parse(entry.occurredAt) > PROMPT_MS;
  return (
    // Nothing in the list is a button, so without a stop here a keyboard could not scroll it.
    <Card role="article" tabIndex={0} style={styles.card}>
      <IconWell icon={icon} tone={tone} />
      <Stack fill gap={space.xs}>
        <Inline spread wrap gap={space.xs}>
          <Text variant="strong" style={styles.headline}>
            {text}
          </Text>
          <Text variant="caption">{format.instant(entry.occurredAt)}</Text>
        </Inline>
        {showsSubject && entry.entity !== 'documentVersion' && entry.subject !== null && (
          <Text variant="label" numberOfLines={3}>
            {entry.subject}
          </Text>
        )}
        {changesOf(entry, wording).map((change, index) => (
          <ChangeLine key={index} change={change} />
        ))}
        {entry.reason !== null && (
          <ChangeLine change={{ label: t('common.reason'), from: null, to: entry.reason }} />
        )}
        {isLate && <Text variant="caption">{t('history.arrived', { time: format.instant(entry.at) })}</Text>}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  headline: { flexShrink: 1, paddingRight: space.sm },
});
