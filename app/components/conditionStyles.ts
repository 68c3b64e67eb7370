import type { Tone } from '@app/theme/tokens';
import type { ReturnCondition } from '@data/schema';

import type { IconName } from './Icon';

export interface ConditionStyle {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const CONDITION_STYLES: Record<ReturnCondition, ConditionStyle> = {
  good: { label: 'Good', icon: 'check', tone: 'success' },
  dirty: { label: 'Dirty', icon: 'water', tone: 'warning' },
  damaged: { label: 'Damaged', icon: 'hammer-wrench', tone: 'danger' },
  missing: { label: 'Missing', icon: 'help', tone: 'missing' },
};
