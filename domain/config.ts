import type { z } from 'zod';

/** Throws an error that names `fileName` and each missing or invalid key. */
export function parseConfig<Config>(
  fileName: string,
  schema: z.ZodType<Config>,
  values: unknown,
): Config {
  const result = schema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(
    issue => `${issue.path.join('.')} (${issue.message})`,
  );
  throw new Error(`Missing or invalid in ${fileName}: ${problems.join(', ')}`);
}
