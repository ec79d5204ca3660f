export const maintenanceCodes = {
  equipmentRetired: 'This equipment is retired.',
  equipmentAlreadyDown: 'This equipment is already marked down.',
  equipmentNotDown: 'This equipment is not marked down.',
  needsCorrectiveOrder: 'Raise a corrective work order before marking this equipment down.',
  orderFinished: 'This work order is completed or cancelled.',
  orderAlreadyStarted: 'Work on this order has already started.',
  orderHoldsEquipmentDown:
    'The equipment is down. Complete this order, or return the equipment to service first.',
  notAMaintainer: 'Choose an engineer or an administrator.',
  overlapsEarlierDowntime: 'This cannot be before the end of the order’s earlier downtime.',
  completedBeforeDowntime: 'This is before the downtime began. Correct one of the two times.',
} as const;
