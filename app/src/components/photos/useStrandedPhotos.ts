import { useEffect } from 'react';
import { strandedPhotos, toJpeg } from '../../device/photoPicker';
import { useDraft } from '../../services/core';
import { usePhotoWrites, type PhotoOwner } from '../../services/photos';
import { useAttempt } from '../dialogs/useAttempt';
import { CAMERA_DRAFT } from './PhotoStrip';

/** Attaches a photo whose app was ended by Android while the camera was open. Call it once, signed in. */
export function useStrandedPhotos(): void {
  const writes = usePhotoWrites();
  const attempt = useAttempt();
  const owner = useDraft<PhotoOwner>(CAMERA_DRAFT).initial;
  useEffect(() => {
    if (!owner) return;
    attempt(async () => {
      for (const uri of await strandedPhotos()) await writes.attach(owner, await toJpeg(uri));
    });
  }, [owner, writes, attempt]);
}
