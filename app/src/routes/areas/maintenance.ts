import { mayMaintain } from '@hqms/domain/maintenance';
import { EquipmentEditorScreen } from '../../pages/maintenance/equipment/EquipmentEditorScreen';
import { EquipmentScreen } from '../../pages/maintenance/equipment/EquipmentScreen';
import { MaintenanceScreen } from '../../pages/maintenance/MaintenanceScreen';
import { RepairRequestScreen } from '../../pages/maintenance/orders/RepairRequestScreen';
import { WorkLogScreen } from '../../pages/maintenance/orders/WorkLogScreen';
import { WorkOrderScreen } from '../../pages/maintenance/orders/WorkOrderScreen';
import { parseFlag, type AreaRoutes } from '../types';

const engineersForm = { allowed: mayMaintain, hidesTabBar: true };

export const maintenanceRoutes: AreaRoutes = {
  tab: 'Maintenance',
  screens: {
    Maintenance: { component: MaintenanceScreen, path: 'maintenance' },
    RepairRequest: { component: RepairRequestScreen, path: 'work-orders/form', hidesTabBar: true },
    WorkOrder: { component: WorkOrderScreen, path: 'work-orders/:id' },
    WorkLog: {
      ...engineersForm,
      component: WorkLogScreen,
      path: 'work-orders/:id/work',
      parse: { completes: parseFlag },
    },
    EquipmentEditor: { ...engineersForm, component: EquipmentEditorScreen, path: 'equipment/form' },
    Equipment: { component: EquipmentScreen, path: 'equipment/:id' },
  },
};
