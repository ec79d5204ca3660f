import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StageContext } from './context';
import { Stage } from './stage';

interface WhileShownProps {
  isShown: boolean;
  children: ReactNode;
}

/** What is under it neither redraws nor refetches while it is covered, and catches up before it shows again. */
export function WhileShown({ isShown, children }: WhileShownProps): ReactElement {
  const [stage] = useState(() => new Stage(isShown));
  useLayoutEffect(() => stage.set(isShown), [stage, isShown]);
  return <StageContext value={stage}>{children}</StageContext>;
}
