import { requireOpenOrder } from '@hqms/domain/maintenance';
import type { Criticality, EquipmentStatus, OrderStatus, WorkOrder } from '@hqms/domain/maintenance';
import type { AreaSync } from './types';

export const maintenanceSync: AreaSync = {
  equipment: {
    fields: {
      assetTag: { label: 'maintenance.fields.assetTag' },
      location: { label: 'maintenance.fields.location' },
      commissionedAt: { label: 'maintenance.fields.commissionedAt' },
      criticality: {
        label: 'maintenance.fields.criticality',
        value: (value, t) => t(`maintenance.criticalities.${value as Criticality}`),
      },
      status: {
        label: 'common.status',
        value: (value, t) => t(`maintenance.equipmentStatuses.${value as EquipmentStatus}`),
      },
    },
    edit: ({ kind, target: { id } }, navigation) =>
      navigation.navigate(kind === 'verb' ? 'Equipment' : 'EquipmentEditor', { id }),
  },

  maintenanceSchedule: {
    fields: {
      task: { label: 'maintenance.fields.task' },
      intervalDays: { label: 'maintenance.fields.intervalDays' },
      nextDue: { label: 'maintenance.fields.nextDue' },
    },
    edit: ({ parents: [id = ''] }, navigation) => navigation.navigate('Equipment', { id }),
  },

  workOrder: {
    fields: {
      equipmentId: { label: 'maintenance.fields.equipment' },
      assigneeId: { label: 'maintenance.fields.assignee' },
      workNote: { label: 'maintenance.fields.workNote' },
      partsNote: { label: 'maintenance.fields.partsNote' },
      downtimeStart: { label: 'maintenance.fields.downtimeStart' },
      downtimeEnd: { label: 'maintenance.fields.downtimeEnd' },
      completedAt: { label: 'maintenance.fields.completedAt' },
      status: {
        label: 'common.status',
        value: (value, t) => t(`maintenance.orderStatuses.${value as OrderStatus}`),
      },
    },
    edit({ kind, path, target: { id } }, navigation) {
      if (kind === 'create') return navigation.navigate('RepairRequest', { id });
      const completes = path.endsWith('/complete');
      if (kind === 'edit' || completes) navigation.navigate('WorkLog', { id, completes });
      else navigation.navigate('WorkOrder', { id });
    },
    requireOpen({ target }, { records }) {
      const order = records.said<WorkOrder>('workOrder', target.id);
      if (order) requireOpenOrder(order);
    },
  },
};
