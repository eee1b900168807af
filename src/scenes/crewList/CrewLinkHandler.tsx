import {useEffect} from 'react';

import {setOpenRequest} from 'data/redux/crews/slice';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {useStackNavigation} from 'scenes/navigation/routes';

/** Opens the scene for an invite link or a pressed notification, at launch and later. */
export function CrewLinkHandler(): null {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const request = useAppSelector(state => state.crews.openRequest);

  useEffect(() => {
    if (!request) {
      return;
    }
    dispatch(setOpenRequest(null));
    if ('link' in request) {
      navigation.navigate('CrewJoin', request);
    } else {
      navigation.navigate('Crew', request);
    }
  }, [dispatch, navigation, request]);

  return null;
}
