import type { brokerageRefusals } from '@naranhi/domain/brokerage/refusals';

export const brokerage: Record<keyof typeof brokerageRefusals, string> = {};
