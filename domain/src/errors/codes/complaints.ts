export const complaintCodes = {} as const;
