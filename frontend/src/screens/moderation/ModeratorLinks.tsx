export function ModeratorLinks() {
  return null;
}
