// SEAM
export function LimitSheet(_props: { onSlotFreed(): void; onClose(): void }): null {
  return null;
}
