import type { ActionFilter, ActionStatus } from '@hqms/domain/actions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusTabs } from '../../../components';
import { useActionCount } from '../../../services/actions';

type Tab = ActionStatus | 'outstanding' | 'all';

function withTab({ status, open, ...rest }: ActionFilter, tab: Tab): ActionFilter {
  if (tab === 'all') return rest;
  return tab === 'outstanding' ? { ...rest, open: true } : { ...rest, status: tab };
}

interface RegisterTabsProps {
  filter: ActionFilter;
  q: string;
  onChange: (filter: ActionFilter) => void;
}

export function RegisterTabs({ filter, q, onChange }: RegisterTabsProps): ReactElement {
  const { t } = useTranslation();
  const counts: Record<Tab, number | undefined> = {
    all: useActionCount(withTab(filter, 'all'), { q }),
    outstanding: useActionCount(withTab(filter, 'outstanding'), { q }),
    open: useActionCount(withTab(filter, 'open'), { q }),
    reopened: useActionCount(withTab(filter, 'reopened'), { q }),
    submitted: useActionCount(withTab(filter, 'submitted'), { q }),
    verified: useActionCount(withTab(filter, 'verified'), { q }),
  };
  return (
    <StatusTabs<Tab>
      options={(Object.keys(counts) as Tab[]).map((value) => ({
        value,
        label: t(`actions.register.tabs.${value}`),
        count: counts[value],
      }))}
      value={filter.status ?? (filter.open ? 'outstanding' : 'all')}
      onChange={(tab) => onChange(withTab(filter, tab))}
    />
  );
}
