import { mayRunAudits } from '@hqms/domain/audits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow, HistoryButton, useAttempt } from '../../../components';
import { useProblemText } from '../../../locales';
import { useAppNavigation } from '../../../navigation';
import { useAuditWrites, type WholeAudit } from '../../../services/audits';
import { useActor } from '../../../services/core';
import { useLayout } from '../../../theme';
import { ChangePlan } from '../../planning/ChangePlan';
import { ReportButtons } from '../../surveyor/ReportButtons';
import { ReasonedVerb } from './ReasonedVerb';

interface AuditVerbsProps {
  audit: WholeAudit;
}

/** What can be done to the audit now. Close stands with the actions that it waits for. */
export function AuditVerbs({ audit }: AuditVerbsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const problemText = useProblemText();
  const writes = useAuditWrites();
  const attempt = useAttempt();
  const [isStarting, setStarting] = useState(false);
  const { isPhone } = useLayout();
  const { id, status } = audit;
  const runnable = mayRunAudits(useActor()) ? status : null;
  const openRound = (): void => navigation.navigate('Round', { id });

  function start(): void {
    setStarting(true);
    attempt(() =>
      writes
        .start(audit)
        .then(openRound)
        .finally(() => setStarting(false)),
    );
  }

  return (
    <ButtonRow>
      {runnable === 'planned' && (
        <>
          <Button
            label={t('round.audit.start')}
            icon="play"
            variant="accent"
            style={isPhone && styles.main}
            busy={isStarting}
            disabledReason={audit.questions.length === 0 ? problemText({ code: 'noQuestions' }) : null}
            onPress={start}
          />
          <Button
            label={t('common.edit')}
            icon="edit"
            variant="secondary"
            onPress={() => navigation.navigate('AuditEditor', { id })}
          />
        </>
      )}
      {runnable === 'inProgress' && (
        <Button
          label={t('round.audit.continue')}
          icon="play"
          variant="accent"
          style={isPhone && styles.main}
          onPress={openRound}
        />
      )}
      {audit.startedAt && runnable !== 'inProgress' && (
        <Button
          label={t('round.audit.viewChecklist')}
          icon="checklist"
          variant="secondary"
          onPress={openRound}
        />
      )}
      <ChangePlan audit={audit} />
      {runnable === 'inProgress' && <ReasonedVerb audit={audit} verb="cancel" />}
      <HistoryButton rootId={id} compact={false} />
      {audit.startedAt && <ReportButtons audit={audit} />}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  main: { width: '100%' },
});
