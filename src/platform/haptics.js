import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const haptics = {
  signalAdvance() {
    // The strongest impact, to be felt through gloves. A failed vibration must not interrupt scoring.
    impactAsync(ImpactFeedbackStyle.Heavy).catch(() => {});
  },
};
