import { mayHandleComplaint } from '@hqms/domain/complaints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessDenied, LoadedScreen, Screen } from '../../../components';
import { useParams } from '../../../navigation';
import { complaintResource } from '../../../services/complaints';
import { useActor, useRecord } from '../../../services/core';
import { ComplaintForm } from './ComplaintForm';

export function ComplaintEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const id = useParams<'ComplaintEditor'>()?.id;
  const read = useRecord(complaintResource, id);
  if (!id) return <ComplaintForm />;
  return (
    <LoadedScreen read={read} title={t('complaints.edit')}>
      {(complaint) =>
        // One without a reference has not reached the server, and is still its writer's to correct.
        mayHandleComplaint(actor, complaint) || complaint.reference === null ? (
          <ComplaintForm complaint={complaint} />
        ) : (
          <Screen title={t('complaints.edit')}>
            <AccessDenied />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
