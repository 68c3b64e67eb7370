import { trigger } from 'react-native-haptic-feedback';

import type { HapticFeedback } from '../types';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function triggerHaptic(feedback: HapticFeedback): void {
  trigger(FEEDBACK_TYPES[feedback]);
}
