export const round = {};
