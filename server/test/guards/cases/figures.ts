import { at, by, type Cases } from '../case';
import { MEMBERS, OVERSEERS, WARD_OVERSEERS, type Cast, type Who } from '../cast';
import { order } from './maintenance';

/** A manager gets figures for their own departments, and is refused another's. */
const scoped = (others: Who[] = [], query: (h: Cast) => object = () => ({})) => [
  by([...OVERSEERS, ...others], (h) => ({ query: query(h) })),
  by(
    [...WARD_OVERSEERS, ...others],
    (h) => ({ query: { ...query(h), departmentId: h.ward.id } }),
    'for the ward',
  ),
];

export const figureCases: Cases = {
  'GET /dashboard': by(MEMBERS),
  'GET /dashboard/work': by(MEMBERS),
  'GET /insights/scores': scoped(),
  'GET /insights/findings': scoped(),
  'GET /insights/clauses': scoped([], (h) => ({ standardId: h.standard.id })),
  'GET /insights/answers': scoped(),
  'GET /reports/audit-compliance': scoped(),
  'GET /reports/complaint-resolution': scoped(),
  'GET /reports/training-completion': scoped(),
  'GET /reports/equipment-uptime': scoped(['engineer']),
  // These two are lists, which hold only the entries that the reader may see.
  'GET /audit-logs': by([...OVERSEERS, 'engineer']),
  'GET /history/:id': by([...OVERSEERS, 'engineer'], at(order)),
};
