import type { ErrorCodeOf } from '@hqms/domain/errors';

export const complaints: Record<ErrorCodeOf<'complaints'>, string> = {
  complaintClosed: 'Esta queja está cerrada. Un administrador puede reabrirla.',
  complaintMovedOn: 'Esta queja ya pasó ese paso.',
  complaintNotResolved: 'Solo se puede cerrar una queja resuelta.',
  complaintNotClosed: 'Solo se puede reabrir una queja cerrada.',
  notAHandler: 'Elija a un responsable de calidad, un administrador o un jefe de este departamento.',
  receivedAfterResolved: 'No puede ser posterior a la resolución.',
};
