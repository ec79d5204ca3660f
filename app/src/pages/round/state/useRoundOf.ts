import { mayRaiseAction } from '@hqms/domain/actions';
import { isOpenAudit, mayRunAudits } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import { useEffect, useMemo, useRef, useState } from 'react';
import { toast } from '../../../components';
import { useAuditWrites, type WholeAudit } from '../../../services/audits';
import { useActor, useErrorText, useWorkspace } from '../../../services/core';
import type { Round } from './context';
import { RoundController } from './controller';
import { useRoundKeys } from './useRoundKeys';

/** Sets a round going, at `itemId` if one is given. */
export function useRoundOf(audit: WholeAudit, itemId: Id | undefined, isRoomy: boolean): Round {
  const { id, status, standardCode, previous = null } = audit;
  const { records } = useWorkspace();
  const writes = useAuditWrites();
  const actor = useActor();
  const takesActions = isOpenAudit(audit) && mayRaiseAction(actor, { ...audit, sourceType: 'auditItem' });
  const isLive = mayRunAudits(actor) && status === 'inProgress';
  const isScored = status === 'completed' || status === 'closed';

  const errorText = useErrorText();
  const wording = useRef(errorText);
  wording.current = errorText;
  const [controller] = useState(
    () => new RoundController(id, records, writes, (error) => toast(wording.current(error))),
  );

  useRoundKeys(controller, isLive);
  useEffect(() => {
    if (itemId !== undefined) controller.view.setOpened(itemId, true);
    controller.reveal(itemId);
  }, [controller, itemId]);

  // A refetched audit brings an equal but new `previous`, which must not redraw every row.
  const history = JSON.stringify(previous);
  return useMemo(
    () => ({ controller, isLive, takesActions, isScored, isRoomy, standardCode, previous }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `history` stands for `previous`
    [controller, isLive, takesActions, isScored, isRoomy, standardCode, history],
  );
}
