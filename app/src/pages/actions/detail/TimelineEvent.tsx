import type { ActionEvent } from '@hqms/domain/actions';
import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconWell, PhotoStrip, Stack, Text, useFormat, type IconName } from '../../../components';
import { usePeople } from '../../../services/core';
import { colors, space, type Tone } from '../../../theme';

const LOOKS: Record<ActionEvent['kind'], { icon: IconName; tone: Tone }> = {
  raised: { icon: 'flag', tone: 'accent' },
  submitted: { icon: 'send', tone: 'progress' },
  verified: { icon: 'tick', tone: 'good' },
  reopened: { icon: 'undo', tone: 'bad' },
  reassigned: { icon: 'person', tone: 'neutral' },
  rescheduled: { icon: 'calendar', tone: 'neutral' },
};

interface TimelineEventProps {
  actionId: Id;
  event: ActionEvent;
  /** Numbers the evidence, where there has been more than one round. */
  round: number | undefined;
  /** The current evidence has a card of its own, and is not repeated. */
  isBrief: boolean;
  isLast: boolean;
}

export function TimelineEvent({ actionId, event, round, isBrief, isLast }: TimelineEventProps): ReactElement {
  const { t } = useTranslation();
  const { day, instant } = useFormat();
  const { nameOf } = usePeople();

  function title(): string {
    switch (event.kind) {
      case 'raised':
        return t('actions.timeline.raised', { name: nameOf(event.ownerId), day: day(event.dueDate) });
      case 'reassigned':
        return t('actions.timeline.reassigned', { from: nameOf(event.from), to: nameOf(event.to) });
      case 'rescheduled':
        return t('actions.timeline.rescheduled', { from: day(event.from), to: day(event.to) });
      case 'submitted':
        return round ? t('actions.timeline.submittedRound', { round }) : t('actions.timeline.submitted');
      default:
        return t(`actions.timeline.${event.kind}`);
    }
  }
  const evidence = event.kind === 'submitted' && !isBrief ? event : undefined;
  const words = 'reason' in event ? event.reason : evidence?.note;

  return (
    <View role="listitem" style={styles.event}>
      <View style={styles.rail}>
        <IconWell {...LOOKS[event.kind]} size={32} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Stack fill gap={space.xs} style={!isLast && styles.spaced}>
        <View>
          <Text variant="strong">{title()}</Text>
          <Text variant="caption">
            {t('actions.evidence.by', { name: nameOf(event.byId), when: instant(event.at) })}
          </Text>
        </View>
        {words ? <Text selectable>{words}</Text> : null}
        {evidence && evidence.photoIds.length > 0 && (
          <PhotoStrip owner={{ type: 'correctiveAction', id: actionId }} photoIds={evidence.photoIds} />
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: space.gap },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: space.xs, borderRadius: 1, backgroundColor: colors.hairline },
  spaced: { paddingBottom: space.card },
});
