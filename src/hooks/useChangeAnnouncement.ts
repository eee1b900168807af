import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader say each value of `text` after the first. `aria-live` does that on Android only. */
export function useChangeAnnouncement(text: string): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== previousText.current) {
      previousText.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
