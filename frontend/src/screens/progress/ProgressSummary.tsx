export function ProgressSummary() {
  return null;
}
