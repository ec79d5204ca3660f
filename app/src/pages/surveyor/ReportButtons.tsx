import type { Audit } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Text } from '../../components';
import { useAuditExport } from './useAuditExport';

interface ReportButtonsProps {
  audit: Audit;
}

/** For the end of a `ButtonRow`. */
export function ReportButtons({ audit }: ReportButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { share, busy, blockedBy } = useAuditExport(audit);
  const exporting = { variant: 'secondary', disabledReason: blockedBy, hideReason: true } as const;
  return (
    <>
      <Button
        {...exporting}
        icon="download"
        label={t('history.exports.report')}
        busy={busy === 'report'}
        onPress={() => share('report')}
      />
      {audit.tally.nonCompliant > 0 && (
        <Button
          {...exporting}
          icon="download"
          label={t('history.exports.findings')}
          busy={busy === 'findings'}
          onPress={() => share('findings')}
        />
      )}
      {blockedBy !== null && (
        <Text variant="caption" style={styles.reason}>
          {blockedBy}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { width: '100%' },
});
