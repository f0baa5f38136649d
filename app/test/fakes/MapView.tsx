// SEAM
export const FakeMapView = () => null;
