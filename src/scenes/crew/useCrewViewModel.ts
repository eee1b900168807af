import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

import {markCrewRead} from 'data/redux/crews/postThunks';
import type {CrewSummary} from 'data/redux/crews/queries';
import {selectVisibleCrewId, setOpenCrew} from 'data/redux/crews/slice';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';

export const CREW_SECTIONS = ['feed', 'leaderboard', 'members'] as const;

type CrewSection = (typeof CREW_SECTIONS)[number];

type CrewViewModel = {
  section: CrewSection;
  isInviteOpen: boolean;
  /** True while the keyboard is up over the feed. */
  isComposing: boolean;
  setSection(section: CrewSection): void;
  setIsInviteOpen(isOpen: boolean): void;
};

function useIsKeyboardShown(): boolean {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsShown(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isShown;
}

export function useCrewViewModel({
  crew,
  lastPost,
  unreadCount,
}: CrewSummary): CrewViewModel {
  const dispatch = useAppDispatch();
  const [section, setSection] = useState<CrewSection>('feed');
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const isComposing = useIsKeyboardShown() && section === 'feed';
  const isFeedVisible = useAppSelector(selectVisibleCrewId) === crew.id;

  useFocusEffect(
    useCallback(() => {
      dispatch(setOpenCrew(section === 'feed' ? crew.id : null));
      return () => dispatch(setOpenCrew(null));
    }, [dispatch, crew.id, section]),
  );

  useEffect(() => {
    if (isFeedVisible && unreadCount > 0) {
      // After a failed write the posts stay unread, and the next visit tries again.
      dispatch(markCrewRead(crew.id)).catch(() => undefined);
    }
  }, [dispatch, crew.id, isFeedVisible, unreadCount, lastPost?.id]);

  return {section, isInviteOpen, isComposing, setSection, setIsInviteOpen};
}
