export const documentCodes = {} as const;
