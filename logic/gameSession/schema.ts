import { z } from 'zod';

export const FIRST_ROUND = 1;
export const MAX_ROUND = 99;

/** Identifies one wound of one model in an entry, or of that model's mount. Indexes start at 0. */
const woundSchema = z.object({
  target: z.enum(['model', 'mount']),
  modelIndex: z.int().nonnegative(),
  woundIndex: z.int().nonnegative(),
});

export const gameSessionSchema = z.object({
  round: z.int().min(FIRST_ROUND).max(MAX_ROUND),
  /**
   * The lost wounds, keyed by entry id. Readers ignore a wound that a list edit has put out of
   * range, so undoing that edit restores it.
   */
  lostWounds: z.record(z.string(), z.array(woundSchema)),
});

export type Wound = z.infer<typeof woundSchema>;
export type GameSession = z.infer<typeof gameSessionSchema>;
