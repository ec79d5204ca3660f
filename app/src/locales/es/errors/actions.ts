import type { ErrorCodeOf } from '@hqms/domain/errors';

export const actions: Record<ErrorCodeOf<'actions'>, string> = {
  notAFinding: 'Solo una pregunta que no cumple puede tener una acción correctiva.',
  actionNotOpen: 'Solo se puede cambiar mientras la acción está abierta o reabierta.',
  actionNotSubmitted: 'No hay evidencia pendiente de revisión.',
  actionVerified: 'La acción está verificada. Reábrala para cambiarla.',
  actionHasEvidence: 'No se puede retirar una acción que ya tiene evidencia.',
  ownEvidence: 'La evidencia debe revisarla alguien distinto del responsable de la acción.',
};
