export function VerificationRow() {
  return null;
}
