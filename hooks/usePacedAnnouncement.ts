import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsScreenActive } from './useIsScreenActive';
import { useStableCallback } from './useStableCallback';

const ANNOUNCEMENT_INTERVAL_MS = 2500;

/** Tells a screen reader the latest text when it has changed, slowly enough to hear each one out. */
export function usePacedAnnouncement(text: string): void {
  const isActive = useIsScreenActive();
  const getText = useStableCallback(() => text);

  useEffect(() => {
    if (!isActive) return undefined;
    let announcedText = '';
    const timer = setInterval(() => {
      if (getText() === announcedText) return;
      announcedText = getText();
      AccessibilityInfo.announceForAccessibility(announcedText);
    }, ANNOUNCEMENT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, getText]);
}
