// SEAM
export type MapViewProps = object;
export function MapView(): null {
  return null;
}
