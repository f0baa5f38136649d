export const communityRefusals = {};
