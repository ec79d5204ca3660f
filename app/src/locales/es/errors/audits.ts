import type { ErrorCodeOf } from '@hqms/domain/errors';

export const audits: Record<ErrorCodeOf<'audits'>, string> = {
  notAnAuditor: 'El auditor líder debe ser responsable de calidad o administrador.',
  questionsOrChecklist: 'Indique una lista de verificación o preguntas, pero no ambas.',
  clauseNotInStandard: 'Esta cláusula no pertenece a la norma elegida.',
  checklistOfOtherStandard: 'Esta lista de verificación pertenece a otra norma.',
  checklistArchived: 'Esta lista de verificación está archivada.',
  auditNotPlanned: 'Solo se puede cambiar antes de iniciar la auditoría.',
  auditNotInProgress: 'Solo se puede cambiar mientras la auditoría está en curso.',
  auditNotCompleted: 'La auditoría no está completada.',
  auditClosed: 'La auditoría está cerrada y ya no puede cambiar.',
  auditCancelled: 'La auditoría se ha cancelado.',
  auditFinished: 'La auditoría está completada. Reábrala para cambiarla.',
  noQuestions: 'Añada al menos una pregunta antes de empezar.',
  itemsPending: 'Responda primero todos los puntos. Pendientes: {{total}}.',
  findingsWithoutAction: 'Cada pregunta que no cumple necesita una acción correctiva. Faltan: {{total}}.',
  actionsUnverified: 'Primero hay que verificar todas las acciones correctivas. En espera: {{total}}.',
  withdrawActionsFirst: 'Retire las acciones correctivas de este hallazgo antes de cambiar la respuesta.',
  wordingChanged: 'La pregunta se modificó antes de iniciar la auditoría. Ahora dice: {{question}}',
};
