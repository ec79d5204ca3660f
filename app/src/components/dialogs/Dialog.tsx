import type { ReactElement } from 'react';
import { ConfirmHost } from './confirm';
import { Sheet, type SheetProps } from './Sheet';

export type DialogProps = SheetProps;

/** Open for as long as it is mounted: `{isOpen && <Dialog … />}`. */
export function Dialog(props: DialogProps): ReactElement {
  return <Sheet {...props} above={<ConfirmHost />} />;
}
