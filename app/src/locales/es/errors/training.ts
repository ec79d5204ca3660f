import type { ErrorCodeOf } from '@hqms/domain/errors';

export const training: Record<ErrorCodeOf<'training'>, string> = {
  peopleOrDepartment: 'Elija personas o un departamento.',
  nobodyToAssign: 'No hay nadie aquí que no tenga ya pendiente esta formación.',
  alreadyPassed: 'Esta formación ya está aprobada.',
  quizChanged: 'El cuestionario cambió después de abrirlo, así que este intento no cuenta. Repítalo.',
  answerEach: 'Dé una respuesta a cada pregunta. Son {{total}}.',
};
