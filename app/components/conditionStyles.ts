import type { Tone } from '@app/theme/tokens';
import { CONDITION_LABELS } from '@data/labels';
import type { ReturnCondition } from '@data/schema';

import type { IconName } from './Icon';

interface ConditionStyle {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const CONDITION_STYLES: Record<ReturnCondition, ConditionStyle> = {
  good: { label: CONDITION_LABELS.good, icon: 'check', tone: 'success' },
  dirty: { label: CONDITION_LABELS.dirty, icon: 'water', tone: 'warning' },
  damaged: {
    label: CONDITION_LABELS.damaged,
    icon: 'hammer-wrench',
    tone: 'danger',
  },
  missing: { label: CONDITION_LABELS.missing, icon: 'help', tone: 'missing' },
};
