import type { Complaint } from '@hqms/domain/complaints';
import type { ReactElement } from 'react';
import { Inline, Pill, RecordCard, RecordMark } from '../../../components';
import { space } from '../../../theme';
import { useComplaintLook } from '../useComplaintLook';

interface ComplaintCardProps {
  complaint: Complaint;
  selected: boolean;
  onPress: () => void;
}

export function ComplaintCard({ complaint, ...card }: ComplaintCardProps): ReactElement {
  const { caption, status, severity, timing } = useComplaintLook(complaint);
  return (
    <RecordCard {...card} icon="complaint" tone={severity.tone} title={complaint.category} caption={caption}>
      <Inline wrap gap={space.xs}>
        <Pill {...status} />
        <Pill {...severity} />
        <Pill {...timing} />
        <RecordMark id={complaint.id} />
      </Inline>
    </RecordCard>
  );
}
