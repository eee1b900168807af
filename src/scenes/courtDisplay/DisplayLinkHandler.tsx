import {useEffect, type ReactElement} from 'react';

import {publishScore} from 'data/redux/display/slice';
import {findLinkCode} from 'features/display';
import {useServices} from 'hooks/useServices';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {useStackNavigation} from 'scenes/navigation/routes';

import {useDisplayedScore} from './useDisplayedScore';

function ScorePublisher(): null {
  const dispatch = useAppDispatch();
  const score = useDisplayedScore()?.score ?? null;
  useEffect(() => {
    dispatch(publishScore(score));
  }, [dispatch, score]);
  return null;
}

/** Opens display links, and publishes the score while a second device is paired. */
export function DisplayLinkHandler(): ReactElement | null {
  const navigation = useStackNavigation();
  const {links} = useServices();
  const isPaired = useAppSelector(state => state.display.pairing !== null);

  useEffect(
    () =>
      links.subscribe(url => {
        const code = findLinkCode(url);
        if (code !== null) {
          navigation.navigate('PairDisplay', {code});
        }
      }),
    [links, navigation],
  );

  return isPaired ? <ScorePublisher /> : null;
}
