export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface HapticsService {
  /** Returns at once and never throws. */
  playFeedback(feedback: HapticFeedback): void;
}
