import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say a text when it appears, which a phone does not do for an alert's role. */
export const useAnnounce = (words: string | null): void =>
  useEffect(() => {
    if (words) {
      AccessibilityInfo.announceForAccessibility(words);
    }
  }, [words]);
