// The engine's own JSON is several times faster than a serialisation library without a JIT, and
// the whole conversation list is stored again for each new message.

interface StoredDate {
  $date: string;
}

function isStoredDate(value: unknown): value is StoredDate {
  return typeof value === 'object' && value !== null && '$date' in value;
}

/** `value` has already been through `toJSON`, so only its holder shows that it was a Date. */
function replaceDate(this: Record<string, unknown>, key: string, value: unknown) {
  return this[key] instanceof Date ? { $date: value } : value;
}

function reviveDate(_key: string, value: unknown) {
  return isStoredDate(value) ? new Date(value.$date) : value;
}

/** JSON that keeps Dates. The wrapper object lets `value` be undefined. */
export function stringifyStoredJson(value: unknown): string {
  return JSON.stringify({ value }, replaceDate);
}

export function parseStoredJson<Value>(text: string): Value | undefined {
  return (JSON.parse(text, reviveDate) as { value?: Value }).value;
}
