import {useNavigation} from '@react-navigation/native';

import {changeEventDraft} from 'data/redux/events/draftSlice';
import {createRepeatDraft, type EventRecord} from 'features/events';

import {usePlayerNames} from './usePlayerNames';
import {useAppDispatch} from './useStore';

/** Returns a function that shows Event Setup with the players and settings of an event. */
export function useRepeatEvent(): (event: EventRecord) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {findName} = usePlayerNames();
  return event => {
    dispatch(changeEventDraft(createRepeatDraft(event, findName)));
    navigation.navigate('EventSetup');
  };
}
