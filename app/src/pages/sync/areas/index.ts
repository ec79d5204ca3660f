import { auditsSync } from './audits';
import { complaintsSync } from './complaints';
import { documentsSync } from './documents';
import { maintenanceSync } from './maintenance';
import { peopleSync } from './people';
import { standardsSync } from './standards';
import { trainingSync } from './training';
import type { AreaSync } from './types';

export const AREAS: AreaSync = {
  ...auditsSync,
  ...standardsSync,
  ...documentsSync,
  ...trainingSync,
  ...complaintsSync,
  ...maintenanceSync,
  ...peopleSync,
};
