import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadedScreen } from '../../../components';
import { useParams } from '../../../navigation';
import { useRecord } from '../../../services/core';
import { programResource } from '../../../services/training';
import { ProgramForm } from './ProgramForm';

export function ProgramEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const id = useParams<'TrainingProgramEditor'>()?.id;
  const read = useRecord(programResource, id);
  if (!id) return <ProgramForm />;
  return (
    <LoadedScreen read={read} title={t('training.editProgram')}>
      {(program) => <ProgramForm program={program} />}
    </LoadedScreen>
  );
}
