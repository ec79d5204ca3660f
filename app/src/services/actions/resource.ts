import {
  actionListing,
  type ActionDetail,
  type ActionFilter,
  type CorrectiveAction,
} from '@hqms/domain/actions';
import type { Listing } from '@hqms/domain/records';
import { defineResource } from '../core/resource';

/** An action that came inside its audit lacks the fields of a detail. */
export type HeldAction = CorrectiveAction & Partial<ActionDetail>;

export const actionResource = defineResource(
  'correctiveAction',
  actionListing as Listing<HeldAction, ActionFilter>,
);
