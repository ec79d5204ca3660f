import { auditsBehind, type DepartmentMean, type InsightFilter } from '@hqms/domain/insights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../components';
import { useAppNavigation } from '../../navigation';
import { useDepartments } from '../../services/core';
import { scoreTone } from '../../theme';
import { TOP_OF_RANKING, useFirstFew } from '../audits/useFirstFew';
import { BarRow } from './BarRow';

interface DepartmentsProps {
  means: DepartmentMean[];
  filter: InsightFilter;
}

export function Departments({ means, filter }: DepartmentsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const departments = useDepartments();
  const [shown, more] = useFirstFew(means, TOP_OF_RANKING);
  return (
    <>
      {shown.map(({ departmentId, score, audits }) => (
        <BarRow
          key={departmentId}
          title={departments.nameOf(departmentId)}
          caption={t('insights.audits', { count: audits })}
          figure={format.score(score)}
          value={(score ?? 0) / 100}
          tone={scoreTone(score)}
          onPress={() =>
            navigation.navigate('AuditList', { filter: auditsBehind({ ...filter, departmentId }) })
          }
        />
      ))}
      {more}
    </>
  );
}
