export const actionCodes = {
  notAFinding: 'Only a non-compliant item can have a corrective action.',
  actionNotOpen: 'This can be changed only while the action is open or reopened.',
  actionNotSubmitted: 'No evidence is waiting to be checked.',
  actionVerified: 'The action is verified. Reopen it to change it.',
  actionHasEvidence: 'An action that has evidence cannot be withdrawn.',
  ownEvidence: 'Someone other than the action’s owner must check the evidence.',
} as const;
