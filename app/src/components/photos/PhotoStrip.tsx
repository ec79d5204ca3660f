import type { Id } from '@hqms/domain/records';
import { useRef, type ReactElement } from 'react';
import { useDraft } from '../../services/core';
import { usePhotoWrites, type PhotoOwner } from '../../services/photos';
import { useAttempt } from '../dialogs/useAttempt';
import { FieldFrame, type FieldProps } from '../forms/FieldFrame';
import { PhotoRow, type PhotoRowProps } from './PhotoRow';

/** The draft that names the record for which the camera was last opened. */
export const CAMERA_DRAFT = 'cameraOwner';

interface PhotoStripProps extends Pick<PhotoRowProps, 'size' | 'pages' | 'onMove' | 'children'> {
  owner: PhotoOwner;
  photoIds: readonly Id[];
  /** Whether photos can be added and removed. */
  editable?: boolean;
}

/** A record's photos. Adding or removing one is queued at once. */
export function PhotoStrip({ owner, photoIds, editable, ...row }: PhotoStripProps): ReactElement {
  const writes = usePhotoWrites();
  const attempt = useAttempt();
  const cameraOwner = useDraft<PhotoOwner>(CAMERA_DRAFT);
  const changes: Partial<PhotoRowProps> = {
    onAdd: (uri) => writes.attach(owner, uri),
    onRemove: ({ id }) => id && attempt(() => writes.remove(owner, id)),
    onPicking: () => cameraOwner.save(owner),
  };
  return (
    <PhotoRow key={owner.id} {...row} photos={photoIds.map((id) => ({ id }))} {...(editable && changes)} />
  );
}

interface PhotoFieldProps extends FieldProps {
  /** Addresses of JPEG files. Attach each with `usePhotoWrites` once the record is made. */
  value: string[];
  onChange: (uris: string[]) => void;
}

/** Photos for a record that does not exist yet. */
export function PhotoField({ value, onChange, ...field }: PhotoFieldProps): ReactElement {
  const cameraOwner = useDraft<PhotoOwner>(CAMERA_DRAFT);
  // Several picked photos arrive one by one, before the form has drawn the first.
  const latest = useRef(value);
  latest.current = value;
  return (
    <FieldFrame {...field}>
      <PhotoRow
        photos={value.map((uri) => ({ uri }))}
        onAdd={(uri) => onChange((latest.current = [...latest.current, uri]))}
        onRemove={({ uri }) => onChange(value.filter((each) => each !== uri))}
        onPicking={cameraOwner.clear}
      />
    </FieldFrame>
  );
}
