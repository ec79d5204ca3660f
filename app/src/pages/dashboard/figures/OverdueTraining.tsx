import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCard } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useCount } from '../../../services/core';
import { useFigure } from '../../../services/dashboard';
import { assignmentResource } from '../../../services/training';

export function OverdueTraining(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useFigure(assignmentResource, { overdue: true }, (figures) => figures.overdueTraining);
  const open = useCount(assignmentResource, { open: true });
  return (
    <FigureCard
      icon="training"
      tone={count === undefined ? 'neutral' : count > 0 ? 'bad' : 'good'}
      figure={count ?? '–'}
      label={t('dashboard.figures.overdueTraining')}
      caption={open === undefined ? ' ' : t('dashboard.figures.openTraining', { count: open })}
      onPress={() => navigation.navigate('Training', { section: 'assignments', view: 'overdue' })}
    />
  );
}
