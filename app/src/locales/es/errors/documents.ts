import type { ErrorCodeOf } from '@hqms/domain/errors';

export const documents: Record<ErrorCodeOf<'documents'>, string> = {
  documentWithdrawn: 'Este documento se ha retirado.',
  versionNotDraft: 'Solo se puede cambiar o enviar una versión en borrador.',
  versionNotInReview: 'Esta versión no está en revisión.',
  versionNotApproved: 'Solo se puede confirmar la lectura de una versión aprobada.',
  versionHasNoPages: 'Añada primero al menos una página.',
  pagesChanged: 'Estas no son las páginas que tiene ahora esta versión.',
};
