import { mayManageStandards } from '@hqms/domain/standards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessDenied, LoadedScreen, Screen } from '../../../components';
import { useParams } from '../../../navigation';
import { useActor } from '../../../services/core';
import { useStandards } from '../../../services/standards';
import { ChecklistImport } from './ChecklistImport';
import { SourceStep } from './SourceStep';
import { StandardImport } from './StandardImport';
import { useImport } from './useImport';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const isStandard = useParams<'Import'>().kind === 'standard';
  const importer = useImport(isStandard ? 'standard' : 'checklist');
  const standards = useStandards();
  const [pasted, setPasted] = useState('');
  const title = t(isStandard ? 'standards.list.importStandard' : 'standards.list.importChecklist');
  const { review } = importer;

  if (isStandard && !mayManageStandards(actor)) {
    return (
      <Screen title={title}>
        <AccessDenied />
      </Screen>
    );
  }
  if (!review) return <SourceStep title={title} importer={importer} pasted={pasted} onPasted={setPasted} />;
  if (isStandard) return <StandardImport title={title} importer={importer} review={review} />;
  const isKnown = !standards.loading && !standards.error;
  return (
    <LoadedScreen read={{ ...standards, data: isKnown ? standards.items : undefined }} title={title}>
      {(known) => <ChecklistImport title={title} importer={importer} review={review} standards={known} />}
    </LoadedScreen>
  );
}
