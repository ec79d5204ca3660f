import { mayHandleComplaint, type Complaint } from '@hqms/domain/complaints';
import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Loaded, ParkedNotice, Passage, RecordHeading, ScrollPane } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { complaintResource } from '../../../services/complaints';
import { useActor, useRecord } from '../../../services/core';
import { SourceActions } from '../../actions/SourceActions';
import { useComplaintLook } from '../useComplaintLook';
import { ComplaintFacts } from './ComplaintFacts';
import { ComplaintVerbs } from './ComplaintVerbs';

export function ComplaintPanel({ id }: { id: Id }): ReactElement {
  return (
    <ScrollPane key={id}>
      <Loaded read={useRecord(complaintResource, id)}>
        {(complaint) => <Cards complaint={complaint} />}
      </Loaded>
    </ScrollPane>
  );
}

function Cards({ complaint }: { complaint: Complaint }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const handles = mayHandleComplaint(useActor(), complaint);
  const { caption, status, severity, timing } = useComplaintLook(complaint);
  const { id } = complaint;
  return (
    <>
      <ParkedNotice id={id} onEdit={() => navigation.navigate('ComplaintEditor', { id })} />
      <Card>
        <RecordHeading
          id={id}
          title={complaint.category}
          caption={caption}
          pills={[status, severity, timing]}
        />
        <Passage label={t('complaints.fields.description')} text={complaint.description} />
        <Passage label={t('complaints.fields.resolution')} text={complaint.resolution} />
        {handles && <ComplaintVerbs complaint={complaint} />}
      </Card>
      <ComplaintFacts complaint={complaint} />
      <SourceActions sourceType="complaint" sourceId={id} />
    </>
  );
}
