import * as Haptics from 'expo-haptics';

async function playHaptic(startHaptic) {
  try {
    await startHaptic();
  } catch {
    // Feedback is optional, so a device without a vibration motor must not fail the action.
  }
}

export function playErrorHaptic() {
  playHaptic(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
}

export function playSuccessHaptic() {
  playHaptic(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}

export function playSelectionHaptic() {
  playHaptic(Haptics.selectionAsync);
}
