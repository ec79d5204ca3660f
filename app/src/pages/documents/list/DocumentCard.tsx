import type { LibraryDocument } from '@hqms/domain/documents';
import type { ReactElement } from 'react';
import { Inline, Pill, RecordCard, RecordMark } from '../../../components';
import { space } from '../../../theme';
import { useDocumentLook } from '../useDocumentLook';

interface DocumentCardProps {
  document: LibraryDocument;
  selected: boolean;
  onPress: () => void;
}

export function DocumentCard({ document, ...card }: DocumentCardProps): ReactElement {
  const { caption, tone, pills } = useDocumentLook(document);
  return (
    <RecordCard {...card} icon="document" tone={tone} title={document.title} caption={caption}>
      <Inline wrap gap={space.xs}>
        {pills.map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
        <RecordMark id={document.id} />
      </Inline>
    </RecordCard>
  );
}
