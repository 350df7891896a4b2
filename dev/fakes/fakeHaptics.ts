import noop from 'lodash/noop';
import type { HapticsService } from '../../src/services/haptics';

export function createFakeHaptics(): HapticsService {
  return { playFeedback: noop };
}
