import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Inline, RowText } from '../../../components';
import { useOfItem } from '../../../services/audits';
import { space } from '../../../theme';

/** Sums up a shut item's photos and note on one line. */
export function Remarks({ id }: { id: Id }): ReactElement | null {
  const [note = '', count = 0] = useOfItem(id, (item) => [item.note, item.photoIds.length] as const) ?? [];
  return note !== '' || count > 0 ? <Line note={note} count={count} /> : null;
}

function Line({ note, count }: { note: string; count: number }): ReactElement {
  const { t } = useTranslation();
  const photos = count > 0 && t('round.item.photos', { count });
  return (
    <Inline gap={space.xs}>
      <Icon name="edit" size={14} tone="accent" />
      <RowText variant="caption" tone="accent" numberOfLines={1} style={styles.text}>
        {[photos, note].filter(Boolean).join(' · ')}
      </RowText>
    </Inline>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
