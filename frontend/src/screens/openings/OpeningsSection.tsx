export function OpeningsSection() {
  return null;
}
