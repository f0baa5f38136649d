export const uploadRefusals = {};
