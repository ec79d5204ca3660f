import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import { useParams } from '../../../navigation';
import { ProgramPanel } from './ProgramPanel';

export function ProgramScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('training.program')} scroll={false} narrow>
      <ProgramPanel id={useParams<'TrainingProgram'>().id} />
    </Screen>
  );
}
