import type { CorrectiveAction } from '@hqms/domain/actions';
import { oversees } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, HistoryButton, Inline } from '../../../components';
import { useCanOpen } from '../../../navigation';
import { useActor } from '../../../services/core';
import { TimelineEvent } from './TimelineEvent';

interface TimelineCardProps {
  action: CorrectiveAction;
}

export function TimelineCard({ action }: TimelineCardProps): ReactElement {
  const { t } = useTranslation();
  const canOpen = useCanOpen();
  const seesHistory = oversees(useActor(), action.departmentId) && canOpen('History');
  const { id, timeline, status } = action;
  const rounds = timeline.filter((event) => event.kind === 'submitted');
  const current = status === 'reopened' ? undefined : rounds.at(-1);

  return (
    <Card title={t('actions.timeline.title')}>
      <View role="list">
        {timeline.map((event, index) => (
          <TimelineEvent
            key={index}
            actionId={id}
            event={event}
            round={rounds.length > 1 ? rounds.findIndex((round) => round === event) + 1 : undefined}
            isBrief={event === current}
            isLast={index === timeline.length - 1}
          />
        ))}
      </View>
      {seesHistory && (
        <Inline>
          <HistoryButton rootId={id} />
        </Inline>
      )}
    </Card>
  );
}
