export const PROFESSIONAL_ROLES = ['agent', 'phone_seller', 'provider'] as const;
/** The roles that trade, and that a new account chooses from. */
export const MARKET_ROLES = ['consumer', ...PROFESSIONAL_ROLES] as const;
/** The roles that only an operator can grant. */
export const CONSOLE_ROLES = ['staff', 'moderator'] as const;
export const ROLES = [...MARKET_ROLES, ...CONSOLE_ROLES] as const;

export type Role = (typeof ROLES)[number];
export type MarketRole = (typeof MARKET_ROLES)[number];

export function isProfessional(role: Role): boolean {
  return PROFESSIONAL_ROLES.some((professional) => professional === role);
}

export function isMarketRole(role: Role): role is MarketRole {
  return MARKET_ROLES.some((trading) => trading === role);
}
