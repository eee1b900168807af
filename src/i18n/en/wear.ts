export const wear = {};
