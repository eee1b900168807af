import {useEffect} from 'react';

import {parseInviteLink} from 'features/crewProtocol';
import {useServices} from 'hooks/useServices';
import {useStackNavigation} from 'scenes/navigation/routes';

/** Opens the scene for an invite link or a pressed notification, at launch and later. */
export function CrewLinkHandler(): null {
  const navigation = useStackNavigation();
  const {links, pushGateway} = useServices();

  useEffect(
    () =>
      links.subscribe(link => {
        if (parseInviteLink(link).status !== 'notInvite') {
          navigation.navigate('CrewJoin', {link});
        }
      }),
    [links, navigation],
  );

  useEffect(
    () =>
      pushGateway.onMessage(({crewId}) =>
        navigation.navigate('Crew', {crewId}),
      ),
    [pushGateway, navigation],
  );

  return null;
}
