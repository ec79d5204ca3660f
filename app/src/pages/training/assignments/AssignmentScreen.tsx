import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import { useParams } from '../../../navigation';
import { AssignmentPanel } from './AssignmentPanel';

export function AssignmentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('training.assignment')} scroll={false} narrow>
      <AssignmentPanel id={useParams<'TrainingAssignment'>().id} />
    </Screen>
  );
}
