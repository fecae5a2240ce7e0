import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` when it appears or changes. On a phone, `role="alert"` alone is silent. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
