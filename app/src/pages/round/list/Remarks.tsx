import type { AuditItem } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Inline, Text } from '../../../components';
import { space } from '../../../theme';

/** Sums up a shut item's photos and note on one line. */
export function Remarks({ item: { note, photoIds } }: { item: AuditItem }): ReactElement {
  const { t } = useTranslation();
  const photos = photoIds.length > 0 && t('round.item.photos', { count: photoIds.length });
  return (
    <Inline gap={space.xs}>
      <Icon name="edit" size={14} tone="accent" />
      <Text variant="caption" tone="accent" numberOfLines={1} style={styles.text}>
        {[photos, note].filter(Boolean).join(' · ')}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
