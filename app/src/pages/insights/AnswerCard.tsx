import type { AnswerRecord } from '@hqms/domain/insights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Rows, useFormat } from '../../components';
import { useAppNavigation } from '../../navigation';
import { useDepartments } from '../../services/core';
import { ACTION_TONES } from '../actions/useActionLook';

interface AnswerCardProps {
  answer: AnswerRecord;
}

/** An answer opens its audit, and each of its actions opens that action. */
export function AnswerCard({ answer }: AnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const department = useDepartments().nameOf(answer.departmentId);
  const isFinding = answer.result === 'nonCompliant';
  const tone = isFinding ? 'bad' : 'good';
  return (
    <Card>
      <Rows>
        <Row
          icon={isFinding ? 'warning' : 'tick'}
          tone={tone}
          title={`${department} · ${format.dayOf(answer.completedAt)}`}
          caption={[answer.auditTitle, answer.question, answer.note].filter(Boolean).join('\n')}
          status={{ label: t(`round.results.${answer.result}`), tone }}
          onPress={() => navigation.navigate('Audit', { id: answer.auditId })}
        />
        {answer.actions.map(({ id, description, status }) => (
          <Row
            key={id}
            icon="action"
            tone="neutral"
            title={description}
            status={{ label: t(`actions.statuses.${status}`), tone: ACTION_TONES[status] }}
            onPress={() => navigation.navigate('Action', { id })}
          />
        ))}
      </Rows>
    </Card>
  );
}
