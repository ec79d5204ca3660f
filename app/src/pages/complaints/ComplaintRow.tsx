import type { Complaint } from '@hqms/domain/complaints';
import type { ReactElement } from 'react';
import { RecordMark, Row } from '../../components';
import { useAppNavigation } from '../../navigation';
import { useComplaintLook } from './useComplaintLook';

export function ComplaintRow({ complaint }: { complaint: Complaint }): ReactElement {
  const navigation = useAppNavigation();
  const { caption, severity, timing } = useComplaintLook(complaint);
  return (
    <Row
      icon="complaint"
      tone={severity.tone}
      title={complaint.category}
      caption={caption}
      status={timing}
      trailing={<RecordMark id={complaint.id} />}
      onPress={() => navigation.navigate('Complaint', { id: complaint.id })}
    />
  );
}
