import {
  createSchedule,
  editEquipment,
  editSchedule,
  inStepWith,
  markDown,
  registerEquipment,
  retireEquipment,
  returnToService,
} from '@hqms/domain/maintenance';
import type { Asset, Equipment, EquipmentEdit, NewEquipment } from '@hqms/domain/maintenance';
import type { MaintenanceSchedule, NewSchedule, ScheduleEdit } from '@hqms/domain/maintenance';
import { refuseField } from '@hqms/domain/errors';
import { fold, type Occasion } from '@hqms/domain/records';
import type { Workspace } from '../../sync';
import { writesOf, type Label } from '../core/writes';
import { assetOf, labelOf, showOrders } from './assets';
import { equipmentResource, orderResource, scheduleResource } from './resources';

export interface EquipmentWrites {
  register: (input: NewEquipment) => Promise<Equipment>;
  /** `opened` is the record as the form first showed it. */
  edit: (opened: Equipment, values: EquipmentEdit) => Promise<Equipment>;
  markDown: (seen: Equipment) => Promise<Equipment>;
  returnToService: (seen: Equipment) => Promise<Equipment>;
  retire: (seen: Equipment) => Promise<Equipment>;
  addSchedule: (input: NewSchedule) => Promise<MaintenanceSchedule>;
  editSchedule: (opened: MaintenanceSchedule, values: ScheduleEdit) => Promise<MaintenanceSchedule>;
}

export function equipmentWritesOf(workspace: Workspace): EquipmentWrites {
  const writes = writesOf(workspace);

  /** The device holds the register, so a taken tag shows on the form instead of coming back refused. */
  function withOwnTag(equipment: Equipment): Equipment {
    const tag = fold(equipment.assetTag);
    const register = workspace.records.all<Equipment>('equipment');
    if (register.some((other) => other.id !== equipment.id && fold(other.assetTag) === tag)) {
      refuseField('assetTag', 'alreadyUsed');
    }
    return equipment;
  }

  const statusVerb =
    (verb: string, key: Label['key'], rule: (asset: Asset, occasion: Occasion) => Asset) =>
    (seen: Equipment) =>
      writes.verb(equipmentResource, seen, verb, {
        label: labelOf(workspace, key, seen.id),
        rule: ({ id }, occasion) => {
          const asset = assetOf(workspace, id);
          const { equipment, orders } = rule(asset, occasion);
          showOrders(asset, orders, occasion);
          return equipment;
        },
      });

  return {
    register: (input) =>
      writes.create(equipmentResource, {
        label: { key: 'maintenance.changes.registered', params: { name: input.name } },
        body: input,
        rule: (occasion) => withOwnTag(registerEquipment(input, occasion)),
      }),

    edit: (opened, values) =>
      writes.edit(equipmentResource, opened, {
        label: labelOf(workspace, 'maintenance.changes.edited', opened.id),
        values,
        rule: (equipment, changes, occasion) => withOwnTag(editEquipment(equipment, changes, occasion)),
      }),

    markDown: statusVerb('mark-down', 'maintenance.changes.markedDown', markDown),
    returnToService: statusVerb('return-to-service', 'maintenance.changes.returned', returnToService),
    retire: statusVerb('retire', 'maintenance.changes.retired', retireEquipment),

    addSchedule: (input) =>
      writes.create(scheduleResource, {
        label: labelOf(workspace, 'maintenance.changes.scheduled', input.equipmentId),
        body: input,
        rule: (occasion) => createSchedule(input, assetOf(workspace, input.equipmentId).equipment, occasion),
      }),

    editSchedule: (opened, values) =>
      writes.edit(scheduleResource, opened, {
        label: labelOf(workspace, 'maintenance.changes.rescheduled', opened.equipmentId),
        values,
        rule: (current, changes, occasion) => {
          const schedule = editSchedule(current, changes, occasion);
          const open = assetOf(workspace, schedule.equipmentId).orders.find(
            (order) => order.scheduleId === schedule.id,
          );
          if (open) occasion.also(orderResource, inStepWith(open, schedule));
          return schedule;
        },
      }),
  };
}
