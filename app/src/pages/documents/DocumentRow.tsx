import type { LibraryDocument } from '@hqms/domain/documents';
import type { ReactElement } from 'react';
import { RecordMark, Row } from '../../components';
import { useAppNavigation } from '../../navigation';
import { useDocumentLook } from './useDocumentLook';

export function DocumentRow({ document }: { document: LibraryDocument }): ReactElement {
  const navigation = useAppNavigation();
  const { caption, tone } = useDocumentLook(document);
  return (
    <Row
      icon="document"
      tone={tone}
      title={document.title}
      caption={caption}
      trailing={<RecordMark id={document.id} />}
      onPress={() => navigation.navigate('Document', { id: document.id })}
    />
  );
}
