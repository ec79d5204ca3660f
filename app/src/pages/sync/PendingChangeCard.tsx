import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/base/Card';
import { IconWell } from '../../components/base/IconWell';
import { Inline, Stack } from '../../components/base/Stack';
import { Text } from '../../components/base/Text';
import { Button } from '../../components/controls/Button';
import { ParkedActions, useParkedReason } from '../../components/sync/ParkedActions';
import { useAppNavigation } from '../../navigation';
import { useConflict, useLabelText, type QueueEntry } from '../../services/core';
import { radius, space } from '../../theme';
import { AREAS } from './areas';
import { useSpeaker } from './useSpeaker';
import { enteredIn } from './wording';

const LOOKS = {
  waiting: { icon: 'sync', tone: 'neutral' },
  held: { icon: 'clock', tone: 'warning' },
  conflict: { icon: 'people', tone: 'warning' },
  parked: { icon: 'warning', tone: 'bad' },
} as const;

interface PendingChangeCardProps {
  entry: QueueEntry;
}

export function PendingChangeCard({ entry }: PendingChangeCardProps): ReactElement {
  const speaker = useSpeaker();
  const { t, format, workspace } = speaker;
  const navigation = useAppNavigation();
  const conflict = useConflict();
  const label = useLabelText()(entry);
  const reason = useParkedReason()(entry);
  const state = workspace.outbox.isHeld(entry) ? 'held' : entry.state;
  const isStuck = state === 'parked' || state === 'held';
  const edit = entry.kind === 'remove' ? undefined : AREAS[entry.target.entity]?.edit;

  return (
    <Card role="group" aria-label={label} tabIndex={0} style={styles.card}>
      <Inline gap={space.gap}>
        <IconWell {...LOOKS[state]} />
        <Stack fill gap={2}>
          <Text variant="strong">{label}</Text>
          <Text variant="caption" tone={LOOKS[state].tone}>
            {t(`sync.states.${state}`)} · {format.instant(entry.at)}
          </Text>
        </Stack>
        {state === 'conflict' && (
          <Button label={t('sync.pending.choose')} compact onPress={() => conflict.setPostponed(false)} />
        )}
      </Inline>
      {state === 'parked' && <Text tone="bad">{reason}</Text>}
      {isStuck &&
        enteredIn(speaker, entry).map(({ field, label: name, text }) => (
          <Stack key={field} gap={0}>
            <Text variant="label">{name}</Text>
            <Text selectable>{text}</Text>
          </Stack>
        ))}
      {isStuck && (
        <Inline wrap>
          <ParkedActions entry={entry} onEdit={edit && (() => edit(entry, navigation))} />
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.card } });
