import { after, at, by, ifOwn, listOf, on, withBody, type Cases, type Maker } from '../case';
import { ADMIN, MEMBERS, QUALITY, WARD_OVERSEERS, type Cast } from '../cast';

const RESOLUTION = { resolution: 'Apologised.' };

export const newComplaint = (h: Cast) => ({
  channel: 'phone',
  receivedAt: `${h.today()}T00:00:00Z`,
  complainantType: 'relative',
  description: 'The call bell went unanswered.',
  category: 'Waiting time',
  severity: 'high',
  departmentId: h.ward.id,
  patientRef: 'MRN-774411',
});

export const complaint: Maker = (h, owner) => owner.post('/complaints', newComplaint(h));
const resolvedComplaint = after(complaint, 'officer', '/complaints', 'resolve', RESOLUTION);
const closed = after(resolvedComplaint, 'officer', '/complaints', 'close');

/** Having raised a complaint gives no right to handle it. */
const handled = (make: Maker, body = {}) => [
  by(WARD_OVERSEERS, on(make, body)),
  ifOwn(WARD_OVERSEERS, on(make, body)),
];

export const complaintCases: Cases = {
  ...listOf('/complaints', MEMBERS),
  'GET /complaints/:id': [by(WARD_OVERSEERS, at(complaint)), ifOwn(MEMBERS, at(complaint))],
  'POST /complaints': by(MEMBERS, withBody(newComplaint)),
  'PATCH /complaints/:id': [
    ...handled(complaint, { category: 'Food' }),
    by(
      QUALITY,
      on(complaint, (h) => ({ departmentId: h.pharmacy.id })),
      'moving it to the pharmacy',
    ),
  ],
  'POST /complaints/:id/acknowledge': handled(complaint),
  'POST /complaints/:id/investigate': handled(complaint),
  'POST /complaints/:id/resolve': handled(complaint, RESOLUTION),
  'POST /complaints/:id/close': handled(resolvedComplaint),
  'POST /complaints/:id/reopen': by(ADMIN, on(closed, { reason: 'New facts' })),
};
