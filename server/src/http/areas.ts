import { actionsArea } from '../actions/area';
import { attachmentsArea } from '../attachments/area';
import { auditsArea } from '../audits/area';
import { complaintsArea } from '../complaints/area';
import { dashboardArea } from '../dashboard/area';
import { documentsArea } from '../documents/area';
import { historyArea } from '../history/area';
import { insightsArea } from '../insights/area';
import { maintenanceArea } from '../maintenance/area';
import { peopleArea } from '../people/area';
import { planningArea } from '../planning/area';
import { reportsArea } from '../reports/area';
import { standardsArea } from '../standards/area';
import { surveyorArea } from '../surveyor/area';
import { trainingArea } from '../training/area';
import type { Area } from '../records/route';

export const AREAS: Area[] = [
  peopleArea,
  standardsArea,
  planningArea,
  auditsArea,
  actionsArea,
  attachmentsArea,
  surveyorArea,
  insightsArea,
  historyArea,
  dashboardArea,
  documentsArea,
  trainingArea,
  complaintsArea,
  maintenanceArea,
  reportsArea,
];
