import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` whenever it changes. On iOS a change of focus or of screen
 * interrupts it, unless `priority` is `high`.
 */
export function useAnnouncement(
  message: string | undefined,
  priority: 'default' | 'high' = 'default',
): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { priority });
  }, [message, priority]);
}
