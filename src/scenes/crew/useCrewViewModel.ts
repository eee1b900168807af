import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';

import {markCrewRead} from 'data/redux/crews/postThunks';
import type {CrewSummary} from 'data/redux/crews/queries';
import {selectVisibleCrewId, setOpenCrew} from 'data/redux/crews/slice';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';

export const CREW_SECTIONS = ['feed', 'leaderboard', 'members'] as const;

type CrewSection = (typeof CREW_SECTIONS)[number];

type CrewViewModel = {
  section: CrewSection;
  isInviteOpen: boolean;
  setSection(section: CrewSection): void;
  setIsInviteOpen(isOpen: boolean): void;
};

export function useCrewViewModel({
  crew,
  lastPost,
  unreadCount,
}: CrewSummary): CrewViewModel {
  const dispatch = useAppDispatch();
  const [section, setSection] = useState<CrewSection>('feed');
  const [isInviteOpen, setIsInviteOpen] = useState(false);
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

  return {section, isInviteOpen, setSection, setIsInviteOpen};
}
