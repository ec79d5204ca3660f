import type { ErrorCodeOf } from '@hqms/domain/errors';

export const people: Record<ErrorCodeOf<'people'>, string> = {
  wrongCredentials: 'El usuario, la contraseña o el código no son correctos.',
  passwordTooShort: 'Use al menos {{min}} caracteres.',
  notATimeZone: 'Elija una zona horaria de la lista.',
  alreadySetUp: 'Esta organización ya está configurada.',
  lastAdmin: 'No se puede desactivar al último administrador activo ni cambiar su rol.',
  inactivePerson: 'Esta persona está desactivada.',
  inactiveDepartment: 'Este departamento está desactivado.',
};
