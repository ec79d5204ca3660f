import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordMark, Row } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useRecord } from '../../../services/core';
import { programResource, type ShownAssignment } from '../../../services/training';
import { useAssignmentLook } from './useAssignmentLook';

/** The user's own training, among their other work. */
export function AssignmentRow({ assignment }: { assignment: ShownAssignment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { program, tone, status, timing } = useAssignmentLook(assignment);
  // The working set may not have brought a new assignment's program yet.
  useRecord(programResource, assignment.programId);
  return (
    <Row
      icon="training"
      tone={tone}
      title={program}
      caption={`${t('common.tabs.Training')} · ${status.label}`}
      status={timing}
      trailing={<RecordMark id={assignment.id} />}
      onPress={() => navigation.navigate('TrainingAssignment', { id: assignment.id })}
    />
  );
}
