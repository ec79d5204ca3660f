export const attachmentCodes = {
  notAPhoto: 'Only JPEG and PNG photos are accepted.',
  damagedPhoto: 'This photo is damaged and cannot be read.',
  tooManyPixels: 'A photo can have at most {{max}} megapixels.',
  tooManyPhotos: 'A record can have at most {{max}} photos.',
} as const;
