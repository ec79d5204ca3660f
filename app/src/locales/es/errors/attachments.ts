import type { ErrorCodeOf } from '@hqms/domain/errors';

export const attachments: Record<ErrorCodeOf<'attachments'>, string> = {
  notAPhoto: 'Solo se aceptan fotos JPEG y PNG.',
  damagedPhoto: 'Esta foto está dañada y no se puede leer.',
  tooManyPixels: 'Una foto puede tener como máximo {{max}} megapíxeles.',
  tooManyPhotos: 'Un registro puede tener como máximo {{max}} fotos.',
};
