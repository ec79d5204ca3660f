import { LIMITS } from '@hqms/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickPhotos, toJpeg, type PhotoOrigin } from '../../device/photoPicker';
import { useProblemText } from '../../locales';
import { useErrorText } from '../../services/core';

export interface PhotoAdder {
  add: (origin: PhotoOrigin) => void;
  busy: boolean;
  /** Which access the user has turned off. */
  denied: PhotoOrigin | null;
  error: string | null;
}

/** Picks photos, re-encodes them and hands each to `keep`. `room` is how many more the record takes. */
export function usePhotoAdder(room: number, keep: (jpegUri: string) => unknown): PhotoAdder {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const problemText = useProblemText();
  const [busy, setBusy] = useState(false);
  const [denied, setDenied] = useState<PhotoOrigin | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function add(origin: PhotoOrigin): Promise<void> {
    setError(null);
    const picked = await pickPhotos(origin, room);
    setDenied(picked === 'denied' ? origin : null);
    if (picked === 'denied') return;
    setBusy(true);
    // A browser's file chooser has no limit of its own.
    if (picked.length > room)
      setError(problemText({ code: 'tooManyPhotos', params: { max: LIMITS.photosPerRecord } }));
    for (const uri of picked.slice(0, room)) {
      const jpeg = await toJpeg(uri).catch(() => null);
      if (jpeg === null) setError(t('common.photos.unreadable'));
      else await keep(jpeg);
    }
  }

  return {
    busy,
    denied,
    error,
    add: (origin) =>
      void add(origin)
        .catch((failure: unknown) => setError(errorText(failure)))
        .finally(() => setBusy(false)),
  };
}
