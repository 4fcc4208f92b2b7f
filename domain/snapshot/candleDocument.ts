import * as z from 'zod';

/** A document at `candles/{code}/days/{date}`. */
export const candleSchema = z.object({
  code: z.string(),
  date: z.iso.date(),
  open: z.number().positive(),
  high: z.number().positive(),
  low: z.number().positive(),
  close: z.number().positive(),
  volume: z.number().nonnegative(),
});
