import { z } from 'zod';

/** A document id. The pattern excludes what Firestore paths reject. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** An id issued by the aggregation provider; it may hold any character. */
export const providerIdSchema = z.string().min(1).max(512);
