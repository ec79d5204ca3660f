import type { CorrectiveAction } from '@hqms/domain/actions';
import type { AuditItem } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, useFormat } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { usePeople } from '../../../services/core';
import type { Tone } from '../../../theme';
import { useActionLook } from '../../actions/useActionLook';

interface FindingRowProps {
  item: AuditItem;
  action: CorrectiveAction | undefined;
  /** In how many audits running before this one its question failed. */
  earlierFailures: number;
}

export function FindingRow({ item, action, earlierFailures }: FindingRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tone = item.grade === 'minor' ? 'warning' : 'bad';
  const grade = t(`round.grades.${item.grade}`);
  const gravity =
    earlierFailures > 0
      ? `${grade} · ${t('round.audit.failedRunning', { count: earlierFailures + 1 })}`
      : grade;
  if (action) return <ActedOn question={item.question} {...{ action, gravity, tone }} />;
  return (
    <Row
      icon="warning"
      tone={tone}
      title={item.question}
      caption={gravity}
      status={{ tone: 'bad', label: t('round.audit.noAction') }}
      onPress={() => navigation.navigate('Round', { id: item.auditId, itemId: item.id })}
    />
  );
}

interface ActedOnProps {
  question: string;
  action: CorrectiveAction;
  gravity: string;
  tone: Tone;
}

function ActedOn({ question, action, gravity, tone }: ActedOnProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const owner = usePeople().nameOf(action.ownerId);
  const { status } = useActionLook(action);
  const { verifiedAt } = action;
  const when = verifiedAt
    ? t('actions.verifiedOn', { day: format.dayOf(verifiedAt) })
    : t('actions.due', { day: format.day(action.dueDate) });
  return (
    <Row
      icon={verifiedAt ? 'tick' : 'warning'}
      tone={verifiedAt ? 'good' : tone}
      title={question}
      caption={`${gravity} · ${owner} · ${when}\n${action.description}`}
      status={status}
      onPress={() => navigation.navigate('Action', { id: action.id })}
    />
  );
}
