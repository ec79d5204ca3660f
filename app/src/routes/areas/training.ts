import { mayEditPrograms, mayMonitorTraining } from '@hqms/domain/training';
import { AssignmentScreen } from '../../pages/training/assignments/AssignmentScreen';
import { ProgramEditorScreen } from '../../pages/training/programs/ProgramEditorScreen';
import { ProgramScreen } from '../../pages/training/programs/ProgramScreen';
import { QuizScreen } from '../../pages/training/quiz/QuizScreen';
import { TrainingScreen } from '../../pages/training/TrainingScreen';
import type { AreaRoutes } from '../types';

export const trainingRoutes: AreaRoutes = {
  tab: 'Training',
  screens: {
    Training: { component: TrainingScreen, path: 'training' },
    TrainingAssignment: { component: AssignmentScreen, path: 'training-assignments/:id' },
    Quiz: { component: QuizScreen, path: 'training-assignments/:id/quiz', hidesTabBar: true },
    TrainingProgramEditor: {
      component: ProgramEditorScreen,
      path: 'training-programs/form',
      allowed: mayEditPrograms,
      hidesTabBar: true,
    },
    TrainingProgram: { component: ProgramScreen, path: 'training-programs/:id', allowed: mayMonitorTraining },
  },
};
