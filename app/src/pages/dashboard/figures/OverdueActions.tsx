import type { ActionFilter } from '@hqms/domain/actions';
import { daysBetween } from '@hqms/domain/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCard } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { actionResource, useActions } from '../../../services/actions';
import { useToday } from '../../../services/core';
import { useFigure } from '../../../services/dashboard';

const filter: ActionFilter = { overdue: true };

export function OverdueActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const count = useFigure(actionResource, filter, (figures) => figures.overdueActions);
  const [oldest] = useActions(filter, { enabled: Boolean(count) }).items;

  function caption(): string {
    if (oldest) return t('dashboard.figures.oldest', { count: daysBetween(oldest.dueDate, today) });
    return count === 0 ? t('dashboard.figures.nothingLate') : ' ';
  }

  return (
    <FigureCard
      icon="warning"
      tone={count === undefined ? 'neutral' : count > 0 ? 'bad' : 'good'}
      figure={count ?? '–'}
      label={t('dashboard.figures.overdueActions')}
      caption={caption()}
      onPress={() => navigation.navigate('ActionList', { filter })}
    />
  );
}
