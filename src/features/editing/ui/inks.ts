import { colors } from '@/shared/ui/tokens';

import type { Ink } from '../lib/draftPicture';

export const INK_COLORS: Record<Ink, string> = {
  trip: colors.accent,
  import: colors.photo,
  'always-on': colors.good,
  bridge: colors['text-faint'],
  locked: colors.accent,
  selected: colors['text-main'],
};
