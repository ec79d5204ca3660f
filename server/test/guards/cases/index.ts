import { ROUTES } from '../../../src/http/routes';
import { keyOf, type Cases } from '../case';
import { actionCases } from './actions';
import { auditCases } from './audits';
import { complaintCases } from './complaints';
import { documentCases } from './documents';
import { figureCases } from './figures';
import { maintenanceCases } from './maintenance';
import { peopleCases } from './people';
import { photoCases } from './photos';
import { trainingCases } from './training';

/** The table of roles in docs/security.md, route by route. It calls none of the server's own rules. */
export const CASES: Cases = {
  ...peopleCases,
  ...auditCases,
  ...actionCases,
  ...photoCases,
  ...documentCases,
  ...trainingCases,
  ...complaintCases,
  ...maintenanceCases,
  ...figureCases,
};

/** Each of the server's routes with each of its cases. */
export const ROUTE_CASES = ROUTES.flatMap((route) =>
  [CASES[keyOf(route)] ?? []].flat().map((one) => ({
    ...one,
    route,
    name: keyOf(route) + (one.when ? `, ${one.when}` : ''),
  })),
);
