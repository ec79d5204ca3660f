export const complaintCodes = {
  complaintClosed: 'This complaint is closed. An administrator can reopen it.',
  complaintMovedOn: 'This complaint is already past that step.',
  complaintNotResolved: 'Only a resolved complaint can be closed.',
  complaintNotClosed: 'Only a closed complaint can be reopened.',
  notAHandler: 'Choose a quality officer, an administrator or a manager of this department.',
  receivedAfterResolved: 'This cannot be later than the resolution.',
} as const;
