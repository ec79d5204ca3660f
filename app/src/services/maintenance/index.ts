import { useService } from '../core';
import { equipmentWritesOf, type EquipmentWrites } from './equipmentWrites';
import { orderWritesOf, type OrderWrites } from './orderWrites';

export * from './resources';

export const useEquipmentWrites = (): EquipmentWrites => useService(equipmentWritesOf);

export const useOrderWrites = (): OrderWrites => useService(orderWritesOf);
