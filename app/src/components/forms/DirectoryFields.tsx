import type { Department, Person } from '@hqms/domain/people';
import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDepartments, usePeople } from '../../services/core';
import type { Option } from '../controls/option';
import { PickerChip } from '../controls/PickerChip';
import {
  MultiPickerField,
  PickerField,
  type MultiPickerFieldProps,
  type PickerFieldProps,
} from './PickerField';

interface Offered<T> {
  /** Narrows the active ones on offer. Whatever is already chosen stays listed. */
  only?: (record: T) => boolean;
}
type One<T> = Omit<PickerFieldProps<Id>, 'options'> & Offered<T>;
type Many<T> = Omit<MultiPickerFieldProps<Id>, 'options'> & Offered<T>;
type Chosen = readonly (Id | null | undefined)[];

const onOffer = <T extends Department | Person>(
  all: T[],
  chosen: Chosen,
  only?: (record: T) => boolean,
): T[] => all.filter((one) => chosen.includes(one.id) || (one.active && (only?.(one) ?? true)));

function useDepartmentOptions(chosen: Chosen, only?: (department: Department) => boolean): Option<Id>[] {
  return onOffer(useDepartments().all, chosen, only).map(({ id, name }) => ({ value: id, label: name }));
}

function usePersonOptions(chosen: Chosen, only?: (person: Person) => boolean): Option<Id>[] {
  const { t } = useTranslation();
  const departments = useDepartments();
  return onOffer(usePeople().all, chosen, only).map(({ id, displayName, role, departmentIds }) => ({
    value: id,
    label: displayName,
    caption: [t(`common.roles.${role}`), ...departmentIds.map(departments.nameOf)].join(' · '),
  }));
}

export function DepartmentField({
  only,
  label,
  ...field
}: Omit<One<Department>, 'label'> & { label?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <PickerField
      {...field}
      label={label ?? t('common.department')}
      options={useDepartmentOptions([field.value], only)}
    />
  );
}

export function DepartmentsField({ only, ...field }: Many<Department>): ReactElement {
  return <MultiPickerField {...field} options={useDepartmentOptions(field.value, only)} />;
}

export function PersonField({ only, ...field }: One<Person>): ReactElement {
  return <PickerField {...field} options={usePersonOptions([field.value], only)} />;
}

export function PeopleField({ only, ...field }: Many<Person>): ReactElement {
  return <MultiPickerField {...field} options={usePersonOptions(field.value, only)} />;
}

interface DepartmentChipProps extends Offered<Department> {
  value: Id | undefined;
  onChange: (departmentId: Id | undefined) => void;
}

/** Filters a list by department. Deactivated ones are offered too, since their records remain. */
export function DepartmentChip({ value, onChange, only }: DepartmentChipProps): ReactElement {
  const { t } = useTranslation();
  const departments = useDepartments().all.filter((department) => only?.(department) ?? true);
  const options = [
    { value: undefined, label: t('common.allDepartments') },
    ...departments.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <PickerChip label={t('common.department')} {...{ options, value, onChange }} />;
}
