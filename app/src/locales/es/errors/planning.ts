import type { ErrorCodeOf } from '@hqms/domain/errors';

export const planning: Record<ErrorCodeOf<'planning'>, string> = {
  checklistEmpty: 'Esta lista de verificación aún no tiene preguntas.',
  tooManyAudits: 'Se planificarían {{total}} auditorías. El límite es de {{max}} cada vez.',
  tooManyPlannedQuestions: 'Estas auditorías sumarían {{total}} preguntas. El límite es de {{max}} cada vez.',
  tooFarAhead: 'La última auditoría quedaría después del año 2999.',
  alreadyPlanned: 'Este programa ya está planificado.',
  notInProgramme: 'Esta auditoría no forma parte de un programa.',
  samePerson: 'Elija a una persona distinta de la que traspasa su trabajo.',
};
