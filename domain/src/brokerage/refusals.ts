export const brokerageRefusals = {};
