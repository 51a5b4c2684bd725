import { z } from 'zod';
import { parseConfig } from './config';

test('names the file and each missing value', () => {
  const schema = z.object({ apiKey: z.string().min(1), projectId: z.string() });
  expect(() => parseConfig('app.json', schema, { apiKey: '' })).toThrow(
    /app\.json: apiKey .*projectId/,
  );
});
