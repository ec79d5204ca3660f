import type { Entity } from '@hqms/domain/entities';
import type { ParseKeys, TFunction } from 'i18next';
import type { AppNavigation } from '../../../navigation';
import type { QueueEntry, Workspace } from '../../../services/core';

export interface FieldWording {
  label: ParseKeys;
  /** Needed for an enum. Text, numbers, flags, dates, the ids of named records and lists word themselves. */
  value?: (value: string, t: TFunction, workspace: Workspace) => string;
  /** For one entry of a list, where its name alone would hide what differs. */
  entry?: (entry: object, t: TFunction) => string;
}

export interface EntitySync {
  /** By field of the record or of a request's body. `wording.ts` has those that every area shares. */
  fields?: Record<string, FieldWording>;
  /** Opens the screen on which a refused change is corrected. Saving there sends it again. */
  edit?: (entry: QueueEntry, navigation: AppNavigation) => void;
  /** Refuses when the record as it now is can take no such change, so that Keep mine is not offered. */
  requireOpen?: (entry: QueueEntry, workspace: Workspace) => void;
}

export type AreaSync = Partial<Record<Entity, EntitySync>>;
