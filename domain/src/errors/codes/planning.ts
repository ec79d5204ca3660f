export const planningCodes = {
  checklistEmpty: 'This checklist has no questions yet.',
  tooManyAudits: 'This would plan {{total}} audits. The limit is {{max}} at a time.',
  tooManyPlannedQuestions:
    'These audits would ask {{total}} questions in all. The limit is {{max}} at a time.',
  tooFarAhead: 'The last audit would fall after the year 2999.',
  alreadyPlanned: 'This programme has already been planned.',
  notInProgramme: 'This audit is not part of a programme.',
  samePerson: 'Choose someone other than the person who is handing over.',
} as const;
