import { listRoutes } from '../records/lists';
import type { Area } from '../records/route';
import { assignmentRoutes } from './assignments';
import { assignmentList, programList } from './lists';
import { programRoutes } from './programs';
import { renewTraining } from './renewals';

export const trainingArea: Area = {
  routes: [...listRoutes(programList), ...programRoutes, ...listRoutes(assignmentList), ...assignmentRoutes],
  tasks: [renewTraining],
};
