import type { ReactElement } from 'react';
import { RecordMark, Row } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useRecord } from '../../../services/core';
import { programResource, type ShownAssignment } from '../../../services/training';
import { useAssignmentLook } from './useAssignmentLook';

/** The user's own training, among their other work. */
export function AssignmentRow({ assignment }: { assignment: ShownAssignment }): ReactElement {
  const navigation = useAppNavigation();
  const { program, tone, status, timing } = useAssignmentLook(assignment);
  // The working set may not have brought a new assignment's program yet.
  useRecord(programResource, assignment.programId);
  return (
    <Row
      icon="training"
      tone={tone}
      title={program}
      caption={status.label}
      status={timing}
      trailing={<RecordMark id={assignment.id} />}
      onPress={() => navigation.navigate('TrainingAssignment', { id: assignment.id })}
    />
  );
}
