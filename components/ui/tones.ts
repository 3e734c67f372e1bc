import { colors } from '@/constants/theme';
import type { ListStatus } from '@/logic/lists/types';

/** Each tone has an icon, so that colour is never the only signal. */
export const TONES = {
  success: {
    backgroundColor: colors.statusValid,
    textColor: 'textOnBackground',
    defaultIcon: 'check',
  },
  warning: {
    backgroundColor: colors.statusWarning,
    textColor: 'textOnSurface',
    defaultIcon: 'warning',
  },
  error: {
    backgroundColor: colors.statusError,
    textColor: 'textOnBackground',
    defaultIcon: 'close',
  },
  info: { backgroundColor: colors.link, textColor: 'textOnBackground', defaultIcon: 'info' },
} as const;

export type Tone = keyof typeof TONES;

export const STATUS_TONES: Record<ListStatus, Tone> = {
  valid: 'success',
  warnings: 'warning',
  invalid: 'error',
};
