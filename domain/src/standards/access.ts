import { isAdmin, isOverseer, isQualityRole, type Membership } from '../records';

export const mayReadStandards = (actor: Membership): boolean => isOverseer(actor);
export const mayManageStandards = (actor: Membership): boolean => isAdmin(actor);
export const mayManageChecklists = (actor: Membership): boolean => isQualityRole(actor);
