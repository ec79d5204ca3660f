import type { Audit } from '@hqms/domain/audits';
import { fingerprintGroups, type Seal } from '@hqms/domain/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Notice, Text } from '../../components';
import { useRecordSync, type Read } from '../../services/core';
import { useSeal } from '../../services/history';

interface SealStatusProps {
  audit: Audit;
}

const LOOKS = {
  unsent: { tone: 'neutral', icon: 'sync' },
  checking: { tone: 'neutral', icon: 'shield' },
  offline: { tone: 'neutral', icon: 'offline' },
  failed: { tone: 'warning', icon: 'warning' },
  intact: { tone: 'good', icon: 'shield' },
  broken: { tone: 'bad', icon: 'warning' },
} as const;

/** An earlier "matches" says nothing about now, so offline it is not repeated. A mismatch always is. */
function stateOf({ data, error, offline }: Read<Seal>): keyof typeof LOOKS {
  if (data?.intact === false) return 'broken';
  if (offline) return 'offline';
  if (error) return 'failed';
  return data?.intact ? 'intact' : 'checking';
}

/** Whether a closed audit's stored record still matches its fingerprint. */
export function SealStatus({ audit }: SealStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const isClosed = audit.status === 'closed' || audit.fingerprint !== null;
  const isUnsent = useRecordSync(audit.id).waiting && audit.fingerprint === null;
  const seal = useSeal(audit.id, isClosed && !isUnsent);
  if (!isClosed) return null;

  const state = isUnsent ? 'unsent' : stateOf(seal);
  const fingerprint = seal.data?.recorded ?? audit.fingerprint;
  return (
    <Notice
      {...LOOKS[state]}
      title={t(`history.seal.titles.${state}`)}
      message={t(`history.seal.hints.${state}`)}
    >
      {fingerprint !== null && (
        <Text variant="caption" selectable style={styles.fingerprint}>
          {t('history.seal.fingerprint', { fingerprint: fingerprintGroups(fingerprint).join(' ') })}
        </Text>
      )}
      {state === 'failed' && (
        <Button compact variant="secondary" label={t('common.retry')} onPress={() => void seal.refetch()} />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  fingerprint: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
