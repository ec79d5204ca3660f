import type { Id } from '@hqms/domain/records';
import { useEffect, useState } from 'react';
import type { PhotoSize } from '../../sync';
import { useIsOnline, useRecordSync, useService, useWorkspace } from '../core';
import { photoWritesOf, type PhotoWrites } from './writes';

export const usePhotoWrites = (): PhotoWrites => useService(photoWritesOf);

export interface PhotoSource {
  /** A local address. Give expo-image `cachePolicy="memory"`, so that no copy outlives the sign-in. */
  uri: string | undefined;
  /** The device lacks it and could not fetch it. It tries again on reconnecting. */
  unavailable: boolean;
  waiting: boolean;
  /** Its upload has stopped, and needs Retry or Discard. */
  parked: boolean;
}

export function usePhotoSource(id: Id | undefined, size: PhotoSize = 'thumb'): PhotoSource {
  const { photos } = useWorkspace();
  const sync = useRecordSync(id);
  const online = useIsOnline();
  const [found, setFound] = useState<{ id: Id; uri?: string }>();

  // An upload moves the file, so its address is looked up again whenever its entry moves.
  useEffect(() => {
    if (!id) return;
    let isWanted = true;
    void photos
      .uri(id, size)
      .catch(() => undefined)
      .then((uri) => isWanted && setFound({ id, uri }));
    return () => void (isWanted = false);
  }, [photos, id, size, sync, online]);

  const mine = found?.id === id ? found : undefined;
  return {
    uri: mine?.uri,
    unavailable: mine !== undefined && !mine.uri,
    waiting: sync.waiting,
    parked: sync.parked.length > 0,
  };
}
