import { z } from 'zod';
import { idSchema } from '../ids';
import type { CallableDefinitions } from './definition';

export const statementCallables = {
  getStatementPdf: {
    caller: 'customer',
    request: z.strictObject({ statementId: idSchema }),
    result: z.object({ pdfBase64: z.string() }),
  },
} satisfies CallableDefinitions;
