export function LevelChip() {
  return null;
}
