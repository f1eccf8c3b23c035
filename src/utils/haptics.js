import * as Haptics from 'expo-haptics';

export function playSelectionHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}

export function playActionHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}
