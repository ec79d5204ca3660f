import { refusalOf, requireAllowed } from '@hqms/domain/errors';
import { mayAttempt, requireOpenAssignment } from '@hqms/domain/training';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadedScreen, Notice, Screen } from '../../../components';
import { useProblemText } from '../../../locales';
import { useParams } from '../../../navigation';
import { useActor, useRecord } from '../../../services/core';
import { assignmentResource, programResource } from '../../../services/training';
import { QuizForm } from './QuizForm';

export function QuizScreen(): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const problemText = useProblemText();
  const assignmentRead = useRecord(assignmentResource, useParams<'Quiz'>().id);
  const programRead = useRecord(programResource, assignmentRead.data?.programId);
  const title = t('training.quiz.title');
  return (
    <LoadedScreen read={assignmentRead} title={title}>
      {(assignment) => {
        const refusal = refusalOf(() => {
          requireAllowed(mayAttempt(actor, assignment));
          requireOpenAssignment(assignment);
        });
        return refusal ? (
          <Screen title={title} narrow>
            <Notice message={problemText(refusal)} />
          </Screen>
        ) : (
          <LoadedScreen read={programRead} title={title}>
            {(program) => <QuizForm {...{ assignment, program }} />}
          </LoadedScreen>
        );
      }}
    </LoadedScreen>
  );
}
