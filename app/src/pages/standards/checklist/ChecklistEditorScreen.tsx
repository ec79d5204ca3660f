import { copiedQuestions, type Question } from '@hqms/domain/standards';
import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadedScreen } from '../../../components';
import { useParams } from '../../../navigation';
import { useAuditRecord } from '../../../services/audits';
import { useChecklist, useStandard } from '../../../services/standards';
import { ChecklistForm } from './ChecklistForm';

export function ChecklistEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, copyOf, auditId, standardId } = useParams<'ChecklistEditor'>() ?? {};
  const checklist = useChecklist(id ?? copyOf);
  const audit = useAuditRecord(auditId);
  const title = t(id ? 'standards.detail.editChecklist' : 'standards.list.newChecklist');

  if (id ?? copyOf) {
    return (
      <LoadedScreen read={checklist} title={title}>
        {(found) =>
          id ? (
            <ChecklistForm checklist={found} />
          ) : (
            <CopyForm {...found} title={t('standards.detail.copyTitle', { title: found.title })} />
          )
        }
      </LoadedScreen>
    );
  }
  if (!auditId) return <ChecklistForm start={{ standardId }} />;
  return (
    <LoadedScreen read={audit} title={title}>
      {(found) => <CopyForm {...found} />}
    </LoadedScreen>
  );
}

interface CopyFormProps {
  title: string;
  standardId: Id;
  questions: Question[];
}

function CopyForm({ title, standardId, questions }: CopyFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <LoadedScreen read={useStandard(standardId)} title={t('standards.list.newChecklist')}>
      {(standard) => (
        <ChecklistForm start={{ title, standardId, questions: copiedQuestions(questions, standard) }} />
      )}
    </LoadedScreen>
  );
}
