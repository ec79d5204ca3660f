export const planningCodes = {} as const;
