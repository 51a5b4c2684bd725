import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An instant in milliseconds since the Unix epoch. Such fields end in `At`. */
export const epochMsSchema = z.int().nonnegative();
