import { addMonths, isDay, type Day } from '@hqms/domain/calendar';
import { firstOfMonth, lastOfMonth, monthsFrom, programmeGrid, type Grid } from '@hqms/domain/planning';
import { oversees, type Id } from '@hqms/domain/records';
import { useMemo, useState } from 'react';
import { auditResource, useAudits } from '../../../services/audits';
import { useAll, useDepartments, useViewpoint, type ReadState } from '../../../services/core';
import { useLayout } from '../../../theme';

export interface Opening {
  checklistId?: Id;
  /** Opens on the year that begins with this day's month. */
  from?: Day;
}

export interface ProgrammeState {
  read: ReadState;
  grid: Grid;
  months: string[];
  /** Undefined for all checklists together. */
  checklistId: Id | undefined;
  setChecklistId: (id: Id | undefined) => void;
  isYear: boolean;
  setYear: (isYear: boolean) => void;
  /** Moves by half of what is shown, or by a whole phone screen. */
  turn: (direction: 1 | -1) => void;
}

const MONTHS = { phone: 3, half: 6, year: 12 };

/** Until the user chooses, the checklist of the next audit that belongs to a programme. */
function useChecklistChoice(
  given: Id | undefined,
): [{ id: Id | undefined } | undefined, (id: Id | undefined) => void] {
  const [choice, setChoice] = useState<{ id: Id | undefined } | undefined>(given ? { id: given } : undefined);
  const next = useAudits({ status: 'planned' }, { enabled: choice === undefined });
  if (choice === undefined && !next.loading) {
    setChoice({ id: next.items.find((audit) => audit.programmeId)?.checklistId ?? undefined });
  }
  return [choice, (id) => setChoice({ id })];
}

export function useProgramme(opening: Opening): ProgrammeState {
  const { actor, today } = useViewpoint();
  const { isPhone } = useLayout();
  const departments = useDepartments().all;
  const [choice, setChecklistId] = useChecklistChoice(opening.checklistId);
  const [start, setStart] = useState(opening.from && isDay(opening.from) ? opening.from : undefined);
  const [isYear, setYear] = useState(start !== undefined);

  const length = isPhone ? MONTHS.phone : MONTHS[isYear ? 'year' : 'half'];
  const from = firstOfMonth(start ?? addMonths(today, -Math.floor(length / 2)));
  const to = lastOfMonth(addMonths(from, length - 1));
  const checklistId = choice?.id;
  const { items, ...read } = useAll(
    auditResource,
    { checklistId, from, to },
    { enabled: choice !== undefined },
  );

  const months = useMemo(() => monthsFrom(from, length), [from, length]);
  const grid = useMemo(
    () =>
      programmeGrid(
        departments.filter(({ id }) => oversees(actor, id)),
        months,
        items,
        today,
      ),
    [actor, departments, months, items, today],
  );
  return {
    read: { ...read, loading: read.loading || choice === undefined },
    turn: (direction) => setStart(addMonths(from, direction * (isPhone ? length : length / 2))),
    ...{ grid, months, checklistId, setChecklistId, isYear, setYear },
  };
}
