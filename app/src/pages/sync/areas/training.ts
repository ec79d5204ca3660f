import { requireOpenAssignment, type QuizQuestion, type TrainingAssignment } from '@hqms/domain/training';
import type { AreaSync } from './types';

export const trainingSync: AreaSync = {
  trainingProgram: {
    fields: {
      documentId: { label: 'training.fields.document' },
      passMark: { label: 'training.fields.passMark' },
      validityMonths: { label: 'training.fields.validityMonths' },
      questions: {
        label: 'training.fields.questions',
        entry(entry, t) {
          const { text, options, correctIndex = 0 } = entry as QuizQuestion;
          const correct = t('training.question.correctIs', { answer: options[correctIndex] });
          return `${text} (${options.join(' / ')}) ${correct}`;
        },
      },
    },
    edit: ({ target: { id } }, navigation) => navigation.navigate('TrainingProgramEditor', { id }),
  },
  trainingAssignment: {
    fields: {
      programId: { label: 'training.fields.program' },
      userIds: { label: 'training.fields.people' },
    },
    edit: ({ kind, target: { id } }, navigation) =>
      navigation.navigate(kind === 'verb' ? 'Quiz' : 'TrainingAssignment', { id }),
    requireOpen({ target }, { records }) {
      const assignment = records.said<TrainingAssignment>('trainingAssignment', target.id);
      if (assignment) requireOpenAssignment(assignment);
    },
  },
};
