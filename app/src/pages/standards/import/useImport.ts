import { Refusal } from '@hqms/domain/errors';
import { LIMITS, MEGABYTE } from '@hqms/domain/records';
import {
  tickedItems,
  type ImportedItem,
  type ImportKind,
  type ImportOptions,
  type ImportPreview,
} from '@hqms/domain/standards';
import { useCallback, useMemo, useRef, useState } from 'react';
import { pickDocument } from '../../../device/documentPicker';
import { textFile } from '../../../device/textFile';
import { useErrorText, type FilePart } from '../../../services/core';
import { useImportPreview } from '../../../services/standards';

interface Source {
  /** Null for pasted cells. */
  name: string | null;
  part: FilePart;
}

interface Reading {
  source: Source;
  preview: ImportPreview;
  unticked: ReadonlySet<number>;
}

export interface Importer {
  kind: ImportKind;
  busy: boolean;
  /** Why the last file or choice of columns could not be read. */
  error: string | null;
  chooseFile: () => void;
  paste: (text: string) => void;
  /** Null until a file has been read. */
  review: Review | null;
}

export interface Review extends Reading {
  /** What would be saved. */
  items: ImportedItem[];
  toggle: (row: number) => void;
  reread: (options: ImportOptions) => void;
  startAgain: () => void;
}

/** Tells the server that pasted text is UTF-8, so that it need not guess. */
const BYTE_ORDER_MARK = '\ufeff';

async function pickedSource(): Promise<Source | null> {
  const picked = await pickDocument();
  if ((picked?.sizeBytes ?? 0) > LIMITS.importBytes) {
    throw new Refusal('tooLarge', { params: { limit: `${LIMITS.importBytes / MEGABYTE} MB` } });
  }
  return picked;
}

export function useImport(kind: ImportKind): Importer {
  const previewOf = useImportPreview();
  const errorText = useErrorText();
  const [reading, setReading] = useState<Reading | null>(null);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const latest = useRef(0);

  async function read(
    find: () => Promise<Source | null> | Source,
    options: ImportOptions = {},
  ): Promise<void> {
    const turn = ++latest.current;
    try {
      const source = await find();
      if (!source) return;
      setBusy(true);
      setError(null);
      const preview = await previewOf(source.part, { ...options, kind, suggest: true });
      if (turn !== latest.current) return;
      // Rows keep their numbers when only the columns change.
      setReading((last) => ({
        source,
        preview,
        unticked: last?.preview.sheet === preview.sheet ? last.unticked : new Set(),
      }));
    } catch (failure) {
      if (turn === latest.current) setError(errorText(failure));
    } finally {
      if (turn === latest.current) setBusy(false);
    }
  }

  const toggle = useCallback(
    (row: number) =>
      setReading((last) => {
        const unticked = new Set(last?.unticked);
        if (!unticked.delete(row)) unticked.add(row);
        return last && { ...last, unticked };
      }),
    [],
  );
  function startAgain(): void {
    latest.current += 1;
    setReading(null);
    setBusy(false);
    setError(null);
  }
  const items = useMemo(() => (reading ? tickedItems(reading.preview, reading.unticked) : []), [reading]);

  return {
    kind,
    busy,
    error,
    chooseFile: () => void read(pickedSource),
    paste: (text) => void read(() => ({ name: null, part: textFile(BYTE_ORDER_MARK + text) })),
    review: reading && {
      ...reading,
      items,
      toggle,
      startAgain,
      reread: (options) => void read(() => reading.source, options),
    },
  };
}
