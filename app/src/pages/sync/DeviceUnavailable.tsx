import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/base/Card';
import { Button } from '../../components/controls/Button';
import { Glow } from '../../components/layout/Glow';
import { EmptyState } from '../../components/lists/EmptyState';
import { useSession } from '../../services/core';
import { colors, size, space } from '../../theme';

/** Stands in for the whole app while another tab holds the device's data, or that cannot be opened. */
export function DeviceUnavailable(): ReactElement {
  const { t } = useTranslation();
  const { phase, takeOver } = useSession();
  const isOtherTab = phase === 'otherTab';
  const trouble = isOtherTab ? 'otherTab' : 'storageFailed';
  return (
    <View role="main" style={styles.page}>
      <Glow />
      <Card style={styles.card}>
        <EmptyState
          icon={isOtherTab ? 'copy' : 'warning'}
          title={t(`sync.device.${trouble}`)}
          hint={t(`sync.device.${trouble}Hint`)}
        >
          <Button
            label={t(isOtherTab ? 'sync.device.takeOver' : 'common.retry')}
            onPress={() => void takeOver()}
          />
        </EmptyState>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    backgroundColor: colors.page,
  },
  card: { width: '100%', maxWidth: size.signInCard },
});
