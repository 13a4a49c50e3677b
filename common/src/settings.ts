import type { z } from 'zod';

/** Parses environment variables, treating empty ones as unset, and names each invalid variable. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, unknown>,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables
      ? `Setting ${name} is invalid: ${message}.`
      : `Setting ${name} is missing.`;
  });
  throw new Error(problems.join(' '));
}
