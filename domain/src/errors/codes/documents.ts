export const documentCodes = {
  documentWithdrawn: 'This document has been withdrawn.',
  versionNotDraft: 'Only a draft version can be changed or submitted.',
  versionNotInReview: 'This version is not in review.',
  versionNotApproved: 'Only an approved version can be acknowledged.',
  versionHasNoPages: 'Add at least one page first.',
  pagesChanged: 'These are not the pages that this version now has.',
} as const;
