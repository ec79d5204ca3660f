export const standardCodes = {} as const;
