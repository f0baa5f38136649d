// SEAM
export function BrokerageQueue(): null {
  return null;
}
