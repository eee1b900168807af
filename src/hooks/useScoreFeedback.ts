import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

import type {ActionOutcome} from 'features/scoring';
import {getLanguageTag} from 'i18n';
import type {HapticPattern} from 'services/haptics';

import {useServices} from './useServices';
import {useAppSelector} from './useStore';

const OUTCOME_PATTERNS: Record<ActionOutcome, HapticPattern> = {
  point: 'point',
  sideOut: 'point',
  secondServer: 'point',
  game: 'game',
  set: 'set',
  match: 'set',
  correction: 'undo',
};

type ScoreFeedback = {
  /** Feedback is given whenever it changes; a decrease is an undo. */
  actionCount: number;
  outcome: ActionOutcome | null;
  getSpokenText(): string;
};

/** Gives the haptic, spoken and screen reader feedback for each score change on the focused scene. */
export function useScoreFeedback({
  actionCount,
  outcome,
  getSpokenText,
}: ScoreFeedback): void {
  const {haptics, speech} = useServices();
  const settings = useAppSelector(state => state.settings);
  const isFocused = useIsFocused();
  const previousCount = useRef(actionCount);

  const giveFeedback = useEffectEvent((isUndo: boolean) => {
    if (!isFocused) {
      return;
    }
    if (settings.isHapticsEnabled) {
      haptics.playPattern(
        isUndo || !outcome ? 'undo' : OUTCOME_PATTERNS[outcome],
      );
    }
    const text = getSpokenText();
    const announceText = (): void =>
      AccessibilityInfo.announceForAccessibility(text);
    if (settings.isScoreSpoken) {
      speech.speakText(text, getLanguageTag()).catch(announceText);
    } else {
      announceText();
    }
  });

  useEffect(() => {
    if (actionCount !== previousCount.current) {
      giveFeedback(actionCount < previousCount.current);
      previousCount.current = actionCount;
    }
  }, [actionCount]);
}
