import { oversees, type Id } from '@hqms/domain/records';
import { isOpenAssignment, mayAttempt, type TrainingProgram } from '@hqms/domain/training';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  Fact,
  Facts,
  HistoryButton,
  Loaded,
  ParkedNotice,
  RecordHeading,
  ScrollPane,
  useFormat,
} from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor, usePeople, useRecord } from '../../../services/core';
import { assignmentResource, programResource, type ShownAssignment } from '../../../services/training';
import { ContentRow } from '../ContentRow';
import { QuizResult } from '../quiz/QuizResult';
import { useAssignmentLook } from './useAssignmentLook';

export function AssignmentPanel({ id }: { id: Id }): ReactElement {
  const assignmentRead = useRecord(assignmentResource, id);
  const programRead = useRecord(programResource, assignmentRead.data?.programId);
  return (
    <ScrollPane key={id}>
      <ParkedNotice id={id} />
      <Loaded read={assignmentRead}>
        {(assignment) => (
          <Loaded read={programRead}>
            {(program) => (
              <>
                <Summary {...{ assignment, program }} />
                <Details {...{ assignment, program }} />
              </>
            )}
          </Loaded>
        )}
      </Loaded>
    </ScrollPane>
  );
}

interface PartProps {
  assignment: ShownAssignment;
  program: TrainingProgram;
}

function Summary({ assignment, program }: PartProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { learner, status, timing } = useAssignmentLook(assignment);
  const { id, handedIn } = assignment;
  const isToTake = mayAttempt(useActor(), assignment) && isOpenAssignment(assignment) && !handedIn;
  return (
    <Card>
      <RecordHeading id={id} title={program.title} caption={learner} pills={[status, timing]} />
      <QuizResult assignment={assignment} passMark={program.passMark} />
      {program.documentId && <ContentRow documentId={program.documentId} isToRead={isToTake} />}
      {isToTake && (
        <ButtonRow>
          <Button
            label={t(assignment.status === 'failed' ? 'training.quiz.retake' : 'training.quiz.take')}
            icon="play"
            onPress={() => navigation.navigate('Quiz', { id })}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

function Details({ assignment, program }: PartProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople();
  const { id, assignedById, completedAt, expiresAt } = assignment;
  const history = oversees(useActor(), assignment.departmentId) && <HistoryButton rootId={id} />;
  return (
    <Card title={t('training.details')} trailing={history}>
      <Facts>
        <Fact label={t('training.fields.dueDate')} value={format.fullDay(assignment.dueDate)} />
        <Fact
          label={t('training.fields.assignedBy')}
          value={assignedById ? people.nameOf(assignedById) : t('training.renewal')}
        />
        {completedAt && expiresAt ? (
          <>
            <Fact label={t('training.fields.completedAt')} value={format.instant(completedAt)} />
            <Fact label={t('training.fields.expiresAt')} value={format.fullDay(expiresAt)} />
          </>
        ) : (
          <>
            <Fact label={t('training.fields.questions')} value={format.number(program.questions.length)} />
            <Fact label={t('training.passMark')} value={t('training.percent', { value: program.passMark })} />
          </>
        )}
      </Facts>
    </Card>
  );
}
