import type { ActionFilter } from '@hqms/domain/actions';
import { isOverseer, oversees } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, DepartmentChip, PickerChip } from '../../../components';
import { useActor, usePeople } from '../../../services/core';
import { space } from '../../../theme';
import { AuditChip } from './AuditChip';

/** Filters that other screens open the register with. Here they can only be taken off. */
const NARROWINGS = ['owed', 'toVerify', 'questionId', 'sourceId'] as const;

interface RegisterChipsProps {
  filter: ActionFilter;
  onChange: (filter: ActionFilter) => void;
}

export function RegisterChips({ filter, onChange }: RegisterChipsProps): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const people = usePeople().all;
  const set = (changes: ActionFilter): void => onChange({ ...filter, ...changes });
  const owners = [
    { value: undefined, label: t('actions.register.allOwners') },
    ...people.map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {NARROWINGS.filter((name) => filter[name]).map((name) => (
        <Chip
          key={name}
          label={t(`actions.register.narrowed.${name}`)}
          selected
          onPress={() => set({ [name]: undefined })}
        />
      ))}
      <Chip
        label={t('common.overdue')}
        selected={filter.overdue === true}
        onPress={() => set({ overdue: filter.overdue ? undefined : true, dueSoon: undefined })}
      />
      <Chip
        label={t('actions.register.dueSoon')}
        selected={filter.dueSoon === true}
        onPress={() => set({ dueSoon: filter.dueSoon ? undefined : true, overdue: undefined })}
      />
      {isOverseer(actor) && (
        <>
          <PickerChip
            label={t('actions.owner')}
            options={owners}
            value={filter.ownerId}
            onChange={(ownerId) => set({ ownerId })}
          />
          <DepartmentChip
            value={filter.departmentId}
            only={({ id }) => oversees(actor, id)}
            onChange={(departmentId) => set({ departmentId })}
          />
          <AuditChip value={filter.auditId} onChange={(auditId) => set({ auditId })} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0, flexShrink: 0 }, chips: { gap: space.sm } });
