import type { Audit } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { AddFindingDialog } from './finding/AddFindingDialog';
import { WithdrawDialog } from './finding/WithdrawDialog';
import { CompleteDialog } from './finish/CompleteDialog';
import { useRound, useView } from './state/context';

export function RoundDialogs({ audit }: { audit: Audit }): ReactElement | null {
  const { view } = useRound().controller;
  const dialog = useView((state) => state.dialog);
  const close = (): void => view.set({ dialog: null });
  if (!dialog) return null;
  if (dialog.kind === 'withdraw') return <WithdrawDialog {...dialog} onClose={close} />;
  if (dialog.kind === 'addFinding') return <AddFindingDialog onClose={close} />;
  return <CompleteDialog audit={audit} onClose={close} />;
}
