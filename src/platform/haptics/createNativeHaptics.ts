import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from './Haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
} as const;

export function createNativeHaptics(): Haptics {
  return { playFeedback: feedback => trigger(FEEDBACK_TYPES[feedback]) };
}
