import type { ErrorCodeOf } from '@hqms/domain/errors';

export const maintenance: Record<ErrorCodeOf<'maintenance'>, string> = {
  equipmentRetired: 'Este equipo está dado de baja.',
  equipmentAlreadyDown: 'Este equipo ya está fuera de servicio.',
  equipmentNotDown: 'Este equipo no está fuera de servicio.',
  needsCorrectiveOrder: 'Abra una orden correctiva antes de poner este equipo fuera de servicio.',
  orderFinished: 'Esta orden de trabajo está completada o cancelada.',
  orderAlreadyStarted: 'El trabajo de esta orden ya comenzó.',
  orderHoldsEquipmentDown:
    'El equipo está fuera de servicio. Complete esta orden o devuélvalo antes al servicio.',
  notAMaintainer: 'Elija a un técnico o un administrador.',
  overlapsEarlierDowntime: 'No puede ser anterior al final de la parada previa de esta orden.',
  completedBeforeDowntime: 'Es anterior al inicio de la parada. Corrija una de las dos horas.',
};
