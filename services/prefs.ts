import * as z from 'zod';

import { TEXT_SIZES } from '@/constants/typography';

import { storedState } from './storage/storedState';

const prefsSchema = z.object({
  theme: z.enum(['light', 'dark', 'system']),
  language: z.enum(['ko', 'en', 'system']),
  textSize: z.enum(TEXT_SIZES),
  disclaimerAccepted: z.boolean(),
  /** Empty until a snapshot has been loaded. */
  lastSnapshotDate: z.string(),
});
export type Prefs = z.infer<typeof prefsSchema>;

export const prefsStore = storedState<Prefs>({
  key: 'prefs',
  version: 1,
  schema: prefsSchema,
  initial: {
    theme: 'system',
    language: 'system',
    textSize: 'standard',
    disclaimerAccepted: false,
    lastSnapshotDate: '',
  },
});

export function changePrefs(change: Partial<Prefs>): void {
  prefsStore.setState(change);
}
