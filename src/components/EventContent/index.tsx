import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';

import {MissingRecord} from 'components/MissingRecord';
import {QueryContent} from 'components/QueryContent';
import {Screen} from 'components/Screen';
import {useGetEventQuery} from 'data/redux/events/queries';
import {selectEventState} from 'data/redux/events/selectors';
import type {EventState} from 'features/events';
import {useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';

const SKELETON_HEIGHTS = [52, 104, 104, 280];

type EventContentProps = {
  eventId: string;
  /** Renders the whole screen. */
  children(state: EventState): ReactElement;
};

/** Loads an event for a scene, and renders the loading, error and deleted screens. */
export function EventContent({
  eventId,
  children,
}: EventContentProps): ReactElement {
  const {isError, refetch} = useGetEventQuery(eventId);
  const state = useAppSelector(root => selectEventState(root, eventId));
  if (state) {
    return children(state);
  }
  return (
    <Screen title={translate('events.title')}>
      <QueryContent
        query={{data: state, isError, refetch}}
        skeletonHeights={SKELETON_HEIGHTS}>
        {() => (
          <MissingRecord
            icon={Trophy}
            title={translate('events.missing.title')}
            message={translate('events.missing.message')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
