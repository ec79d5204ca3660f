import { listRoutes } from '../records/lists';
import type { Area } from '../records/route';
import { equipmentRoutes } from './equipment';
import { equipmentList, orderList, scheduleList } from './lists';
import { orderRoutes } from './orders';
import { makePreventiveOrders } from './preventive';
import { scheduleRoutes } from './schedules';

export const maintenanceArea: Area = {
  routes: [
    ...listRoutes(equipmentList),
    ...equipmentRoutes,
    ...listRoutes(scheduleList),
    ...scheduleRoutes,
    ...listRoutes(orderList),
    ...orderRoutes,
  ],
  tasks: [makePreventiveOrders],
};
