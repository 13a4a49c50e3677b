export function MapVisibilityRow() {
  return null;
}
