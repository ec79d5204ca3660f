export const trainingCodes = {
  peopleOrDepartment: 'Choose either people or a department.',
  nobodyToAssign: 'There is nobody here who does not already have this training to do.',
  alreadyPassed: 'This training has already been passed.',
  quizChanged: 'The quiz has changed since it was opened, so this attempt did not count. Take it again.',
  answerEach: 'Give one answer to each question. There are {{total}}.',
} as const;
