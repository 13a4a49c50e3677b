export function CelebrationHost() {
  return null;
}
