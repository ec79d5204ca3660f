import type { CorrectiveAction } from '@hqms/domain/actions';
import { closeAudit, type Audit } from '@hqms/domain/audits';
import { refusalOf } from '@hqms/domain/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, confirm, Inline, Text, useAttempt } from '../../../components';
import { useAuditWrites } from '../../../services/audits';
import { useOccasion } from '../../../services/core';
import { useLayout } from '../../../theme';
import { ReasonedVerb } from './ReasonedVerb';

interface ClosingProps {
  audit: Audit;
  actions: readonly CorrectiveAction[];
}

/** The two ways on from a completed audit, and what stands in the way of closing it. */
export function Closing({ audit, actions }: ClosingProps): ReactElement {
  const { t } = useTranslation();
  const writes = useAuditWrites();
  const attempt = useAttempt();
  const occasion = useOccasion();
  const { isPhone } = useLayout();
  const blockers = refusalOf(() => closeAudit(audit, actions, occasion()))?.blockers;
  const blocked = blockers && t('round.audit.closeBlocked', { count: blockers.length });

  async function close(): Promise<void> {
    const question = {
      title: t('round.audit.closeTitle'),
      message: t('round.audit.closeMessage'),
      confirmLabel: t('round.audit.close'),
    };
    if (await confirm(question)) attempt(() => writes.close(audit), t('round.audit.closedDone'));
  }

  return (
    <Inline wrap>
      <Text variant="caption" tone={blocked ? undefined : 'good'} style={styles.reason}>
        {blocked ?? t('round.audit.readyToClose')}
      </Text>
      <View style={[styles.buttons, isPhone && styles.whole]}>
        <ButtonRow>
          <ReasonedVerb audit={audit} verb="reopen" />
          <Button
            label={t('round.audit.close')}
            icon="lock"
            disabledReason={blocked}
            hideReason
            onPress={() => void close()}
          />
        </ButtonRow>
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  reason: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  buttons: { flexShrink: 1 },
  whole: { width: '100%' },
});
