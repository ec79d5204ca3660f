export const maintenanceCodes = {} as const;
