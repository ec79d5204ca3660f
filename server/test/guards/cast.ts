import { Client, startHospital } from '../support';

/** The manager and the staff member belong to the ward, and the outsider manages the pharmacy. */
export const MEMBERS = ['admin', 'officer', 'manager', 'outsider', 'staff', 'engineer'] as const;
export type Member = (typeof MEMBERS)[number];

/** The leaver is a deactivated administrator who still holds a token, and the stranger holds none. */
export const EVERYONE = [...MEMBERS, 'leaver', 'stranger'] as const;
export type Who = (typeof EVERYONE)[number];

export const ADMIN = ['admin'] as const;
export const QUALITY = ['admin', 'officer'] as const;
export const WARD_OVERSEERS = [...QUALITY, 'manager'] as const;
export const OVERSEERS = [...WARD_OVERSEERS, 'outsider'] as const;
export const MAINTAINERS = ['admin', 'engineer'] as const;

/** A hospital with all of the above, and a bystander who owns whatever the caller must not. */
export async function startCast() {
  const h = await startHospital();
  const [outsider, leaver, bystander] = await Promise.all([
    h.invite('outsider', 'Otto Outsider', 'manager', [h.pharmacy.id]),
    h.invite('leaver', 'Lea Leaver', 'admin'),
    h.invite('bystander', 'Bo Bystander', 'staff', [h.ward.id]),
  ]);
  await h.admin.patch(`/users/${leaver.id}`, { version: 1, active: false });
  return { ...h, outsider, leaver, bystander, stranger: new Client(h.server) };
}

export type Cast = Awaited<ReturnType<typeof startCast>>;
