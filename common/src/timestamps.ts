function isTimestamp(value: object): value is { toDate(): Date } {
  return 'toDate' in value && typeof value.toDate === 'function';
}

/** Replaces each Firestore Timestamp with a Date, so that both SDKs yield the same entity types. */
export function convertTimestamps(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return value;
  if (isTimestamp(value)) return value.toDate();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, convertTimestamps(field)]),
  );
}
