import { mayHandleComplaint, mayReadPatientRef, type Complaint } from '@hqms/domain/complaints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact, Facts, HistoryButton, useFormat } from '../../../components';
import { useActor, usePeople } from '../../../services/core';

export function ComplaintFacts({ complaint }: { complaint: Complaint }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const actor = useActor();
  const people = usePeople();
  const { patientRef } = complaint;
  const history = mayHandleComplaint(actor, complaint) && <HistoryButton rootId={complaint.id} />;

  return (
    <Card title={t('complaints.details')} trailing={history}>
      <Facts>
        <Fact label={t('complaints.fields.receivedAt')} value={format.instant(complaint.receivedAt)} />
        <Fact label={t('complaints.fields.responseDue')} value={format.fullDay(complaint.responseDue)} />
        <Fact label={t('complaints.fields.channel')} value={t(`complaints.channels.${complaint.channel}`)} />
        <Fact
          label={t('complaints.fields.complainantType')}
          value={t(`complaints.complainants.${complaint.complainantType}`)}
        />
        <Fact label={t('complaints.fields.raisedBy')} value={people.nameOf(complaint.raisedById)} />
        <Fact
          label={t('complaints.fields.assignee')}
          value={people.nameOf(complaint.assigneeId) || t('complaints.nobody')}
        />
        {mayReadPatientRef(actor) && (
          <Fact
            label={t('complaints.fields.patientRef')}
            value={
              patientRef === undefined ? t('complaints.patientRefOffline') : (patientRef ?? t('common.none'))
            }
          />
        )}
      </Facts>
    </Card>
  );
}
