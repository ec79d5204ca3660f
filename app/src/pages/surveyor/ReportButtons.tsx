import type { Audit } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Inline, Stack, Text } from '../../components';
import { useAppNavigation } from '../../navigation';
import { space } from '../../theme';
import { useAuditExport } from './useAuditExport';

interface ReportButtonsProps {
  audit: Audit;
}

export function ReportButtons({ audit }: ReportButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { share, busy, blockedBy } = useAuditExport(audit);
  const exporting = { variant: 'secondary', disabledReason: blockedBy, hideReason: true } as const;
  return (
    <Stack gap={space.xs} style={styles.buttons}>
      <Inline wrap>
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
        <Button
          variant="secondary"
          icon="clock"
          label={t('common.history')}
          onPress={() => navigation.navigate('History', { rootId: audit.id })}
        />
      </Inline>
      {blockedBy !== null && <Text variant="caption">{blockedBy}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  buttons: { maxWidth: '100%' },
});
