import type { Id } from '@hqms/domain/records';
import { mayEditPrograms, type TrainingProgram } from '@hqms/domain/training';
import { useState, type ReactElement } from 'react';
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
  Row,
  Rows,
  ScrollPane,
} from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor, useCount, useRecord } from '../../../services/core';
import { assignmentResource, programResource } from '../../../services/training';
import { AssignDialog } from '../AssignDialog';
import { ContentRow } from '../ContentRow';
import { QuestionRow } from './QuestionRow';

export function ProgramPanel({ id }: { id: Id }): ReactElement {
  return (
    <ScrollPane key={id}>
      <Loaded read={useRecord(programResource, id)}>{(program) => <Cards program={program} />}</Loaded>
    </ScrollPane>
  );
}

function Cards({ program }: { program: TrainingProgram }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const edits = mayEditPrograms(useActor());
  const [isAssigning, setAssigning] = useState(false);
  const { id, title, documentId, questions } = program;
  const edit = (): void => navigation.navigate('TrainingProgramEditor', { id });
  return (
    <>
      <ParkedNotice id={id} onEdit={edit} />
      <Card>
        <RecordHeading
          {...{ id, title }}
          caption={t('training.questionCount', { count: questions.length })}
          pills={[]}
        />
        <Facts>
          <Fact label={t('training.passMark')} value={t('training.percent', { value: program.passMark })} />
          <Fact
            label={t('training.validFor')}
            value={t('training.months', { count: program.validityMonths })}
          />
        </Facts>
        <Rows>
          {documentId && <ContentRow documentId={documentId} />}
          <ProgressRow programId={id} />
        </Rows>
        <ButtonRow>
          <Button label={t('training.assign')} icon="people" onPress={() => setAssigning(true)} />
          {edits && <Button label={t('common.edit')} icon="edit" variant="secondary" onPress={edit} />}
        </ButtonRow>
      </Card>
      {edits && (
        <Card title={t('training.fields.questions')} trailing={<HistoryButton rootId={id} />}>
          <Rows>
            {questions.map((question, index) => (
              <QuestionRow key={index} {...{ question, index }} />
            ))}
          </Rows>
        </Card>
      )}
      {isAssigning && <AssignDialog programId={id} onClose={() => setAssigning(false)} />}
    </>
  );
}

function ProgressRow({ programId }: { programId: Id }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const counts = {
    passed: useCount(assignmentResource, { status: 'passed', programId }) ?? '–',
    open: useCount(assignmentResource, { open: true, programId }) ?? '–',
    overdue: useCount(assignmentResource, { overdue: true, programId }) ?? '–',
  };
  return (
    <Row
      icon="people"
      tone="progress"
      title={t('training.subtitles.assignments')}
      caption={t('training.progress', counts)}
      onPress={() => navigation.navigate('Training', { section: 'assignments', programId })}
    />
  );
}
