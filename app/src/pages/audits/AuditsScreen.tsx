import { mayRunAudits } from '@hqms/domain/audits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Segmented } from '../../components';
import { useAppNavigation, useParams } from '../../navigation';
import type { AuditsView } from '../../navigation/params/planning';
import { useActionCount } from '../../services/actions';
import { useAuditCount } from '../../services/audits';
import { useActor } from '../../services/core';
import { ActionRegister } from '../actions/ActionRegister';
import { InsightsView } from '../insights/InsightsView';
import { ProgrammeView } from '../planning/programme/ProgrammeView';
import { AuditFinder } from './list/AuditFinder';
import { FIRST_SEARCH } from './list/search';

const VIEWS: readonly AuditsView[] = ['audits', 'programme', 'actions', 'insights'];

function useSummary(): string {
  const { t } = useTranslation();
  const open = useAuditCount({ open: true });
  const overdue = useActionCount({ overdue: true });
  const parts = [
    open === undefined ? t('common.loading') : t('audits.open', { count: open }),
    overdue ? t('audits.overdueActions', { count: overdue }) : null,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function AuditsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<'Audits'>();
  const { view: wanted, checklistId, from } = useParams<'Audits'>() ?? {};
  const view = VIEWS.find((one) => one === wanted) ?? 'audits';
  // Kept here, so that a look at another view does not clear it.
  const [search, setSearch] = useState(FIRST_SEARCH);
  const plan =
    view === 'programme'
      ? { label: t('planning.planAudits'), onPress: () => navigation.navigate('PlanProgramme') }
      : { label: t('audits.plan'), onPress: () => navigation.navigate('AuditEditor') };

  return (
    <Screen
      title={t('audits.title')}
      subtitle={useSummary()}
      scroll={false}
      mainAction={mayRunAudits(useActor()) && { ...plan, icon: 'add' }}
      actions={
        <Segmented
          label={t('audits.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`audits.views.${value}`) }))}
          value={view}
          onChange={(next) => navigation.setParams({ view: next })}
        />
      }
    >
      {view === 'audits' && <AuditFinder search={search} onChange={setSearch} />}
      {view === 'programme' && (
        <ProgrammeView key={`${checklistId} ${from}`} checklistId={checklistId} from={from} />
      )}
      {view === 'actions' && <ActionRegister />}
      {view === 'insights' && <InsightsView />}
    </Screen>
  );
}
