import { mayMonitorTraining } from '@hqms/domain/training';
import type { ReactElement } from 'react';
import { Inline, Pill, RecordCard, RecordMark } from '../../../components';
import { useActor } from '../../../services/core';
import type { ShownAssignment } from '../../../services/training';
import { space } from '../../../theme';
import { useAssignmentLook } from './useAssignmentLook';

interface AssignmentCardProps {
  assignment: ShownAssignment;
  selected: boolean;
  onPress: () => void;
}

export function AssignmentCard({ assignment, ...card }: AssignmentCardProps): ReactElement {
  const { program, learner, tone, status, timing } = useAssignmentLook(assignment);
  const caption = mayMonitorTraining(useActor()) ? learner : undefined;
  return (
    <RecordCard {...card} icon="training" tone={tone} title={program} caption={caption}>
      <Inline wrap gap={space.xs}>
        <Pill {...status} />
        <Pill {...timing} />
        <RecordMark id={assignment.id} />
      </Inline>
    </RecordCard>
  );
}
