import type { Haptics } from '../../src/platform/haptics/Haptics';

export const fakeHaptics: Haptics = { playFeedback: () => {} };
