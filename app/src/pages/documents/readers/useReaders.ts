import type { Instant } from '@hqms/domain/calendar';
import type { Person } from '@hqms/domain/people';
import type { Id } from '@hqms/domain/records';
import { useMemo, useState } from 'react';
import { useAll, useCount, usePeople, type ReadState } from '../../../services/core';
import { acknowledgementResource } from '../../../services/documents';

export interface Reader extends Person {
  acknowledgedAt: Instant | undefined;
}

/** Everyone who is active or has acknowledged the version, by name. */
export function useReaders(versionId: Id): ReadState & { items: Reader[] } {
  const people = usePeople().all;
  const { items: acknowledgements, ...state } = useAll(acknowledgementResource, { versionId });
  const count = useCount(acknowledgementResource, { versionId });
  // The few that the device happens to hold would make everyone else look as if they had not read it.
  const [isComplete, setComplete] = useState(false);
  if (!isComplete && count !== undefined && acknowledgements.length >= count) setComplete(true);
  const loading = !isComplete && !state.offline && !state.error;

  const items = useMemo(() => {
    const times = new Map(acknowledgements.map(({ userId, at }) => [userId, at]));
    return people
      .filter(({ id, active }) => active || times.has(id))
      .map((person) => ({ ...person, acknowledgedAt: times.get(person.id) }));
  }, [people, acknowledgements]);
  return { ...state, loading, items: loading ? [] : items };
}
