export const verificationRefusals = {};
