export function OfficeHoursRow() {
  return null;
}
