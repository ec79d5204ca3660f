import type { Area } from '../records/route';
import { authRoutes } from './authRoutes';
import { departmentRoutes } from './departments';
import { organisationRoutes } from './organisation';
import { forgetEndedSessions } from './sessions';
import { userRoutes } from './users';

export const peopleArea: Area = {
  routes: [...authRoutes, ...organisationRoutes, ...departmentRoutes, ...userRoutes],
  tasks: [forgetEndedSessions],
};
