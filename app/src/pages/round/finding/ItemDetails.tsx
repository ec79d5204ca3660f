import { GRADES } from '@hqms/domain/actions';
import type { AuditItem } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceField, Inline, PhotoStrip, Pill, Stack, Text } from '../../../components';
import { useAuditWrites } from '../../../services/audits';
import { colors, space } from '../../../theme';
import { useRound } from '../state/context';
import { ItemActions } from './ItemActions';
import { NoteField } from './NoteField';
import { Reference } from './Reference';

interface ItemDetailsProps {
  item: AuditItem;
}

/** What opens under a question: its guidance, note and photos, and a finding's grade and actions. */
export function ItemDetails({ item }: ItemDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { controller, isLive, isRoomy } = useRound();
  const writes = useAuditWrites();
  const isFinding = item.result === 'nonCompliant';
  return (
    <Stack gap={10} style={styles.details}>
      <Reference item={item} />
      {isLive ? (
        <Stack gap={space.sm} style={isRoomy && styles.remarks}>
          <NoteField item={item} style={isRoomy && styles.note} />
          {isFinding && (
            <ChoiceField
              label={t('round.item.grade')}
              hideLabel
              options={GRADES.map((value) => ({ value, label: t(`round.grades.${value}`) }))}
              value={item.grade}
              onChange={(grade) => void writes.grade(item, grade).catch(controller.report)}
              style={isRoomy && styles.grades}
            />
          )}
        </Stack>
      ) : (
        <Inline>
          {isFinding && <Pill tone="warning" label={t(`round.grades.${item.grade}`)} />}
          <Text selectable tone={item.note ? undefined : 'neutral'} style={styles.note}>
            {item.note || t('round.item.noNote')}
          </Text>
        </Inline>
      )}
      <ItemActions item={item}>
        {(links) => (
          <PhotoStrip owner={{ type: 'auditItem', id: item.id }} photoIds={item.photoIds} editable={isLive}>
            {links}
          </PhotoStrip>
        )}
      </ItemActions>
    </Stack>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
  remarks: { flexDirection: 'row', alignItems: 'flex-start' },
  note: { flex: 1 },
  grades: { paddingTop: 2 },
});
