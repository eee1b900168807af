import {useState} from 'react';

import {postResult} from 'data/redux/crews/postThunks';
import {useGetPlayerLinksQuery} from 'data/redux/crews/shareQueries';
import {
  countExcessCharacters,
  createSharedResult,
  linkPlayer,
  listResultPlayerIds,
  suggestPlayerLinks,
  type Crew,
  type PlayerLinks,
  type ResultSource,
  type SharedResult,
} from 'features/crews';
import {useCommand} from 'hooks/useCommand';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useAppDispatch} from 'hooks/useStore';
import {translate} from 'i18n';
import {useRouteParams, useStackNavigation} from 'scenes/navigation/routes';

export type LinkedPlayer = {
  playerId: string;
  name: string;
  authorRef: string | null;
};

type ShareViewModel = {
  crew: Crew;
  result: SharedResult;
  players: LinkedPlayer[];
  selectedPlayer: LinkedPlayer | undefined;
  caption: string;
  captionError: string | null;
  isBusy: boolean;
  setCaption(text: string): void;
  selectCrew(crewId: string): void;
  selectPlayer(playerId: string | null): void;
  linkSelectedPlayer(authorRef: string | null): void;
  submitPost(): void;
};

export function useShareViewModel(
  source: ResultSource,
  crews: Crew[],
): ShareViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {isRunning, runCommand} = useCommand();
  const {findName, getPlayerName, getSlotName} = usePlayerNames();
  const isOpenedFromCrew = useRouteParams<'ShareToCrew'>().crewId !== undefined;
  const [crewId, setCrewId] = useState(crews[0].id);
  const [caption, setCaption] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [choicesByCrew, setChoicesByCrew] = useState<
    Record<string, PlayerLinks>
  >({});
  const crew = crews.find(item => item.id === crewId) ?? crews[0];
  const {currentData: storedChoices} = useGetPlayerLinksQuery(crew.id);
  const choices = choicesByCrew[crew.id] ?? storedChoices ?? {};
  const playerIds = listResultPlayerIds(source);
  const links = suggestPlayerLinks(playerIds, crew, choices, findName);
  const result = createSharedResult(source, crew.members, links, findName);
  const excessCount = countExcessCharacters(caption);

  function formatPlayerName(playerId: string): string {
    if (source.kind === 'event') {
      return getPlayerName(playerId);
    }
    const {teamA: A, teamB: B} = source.match.setup;
    const team = A.includes(playerId) ? 'A' : 'B';
    const playerIndex = {A, B}[team].indexOf(playerId);
    return getSlotName({A, B}, {team, playerIndex});
  }

  const players = playerIds.map(playerId => ({
    playerId,
    name: formatPlayerName(playerId),
    authorRef: links[playerId],
  }));

  return {
    crew,
    result,
    players,
    selectedPlayer: players.find(({playerId}) => playerId === selectedId),
    caption,
    captionError:
      excessCount > 0
        ? translate('crews.composer.tooLong', {count: excessCount})
        : null,
    isBusy: isRunning,
    setCaption,
    selectCrew: setCrewId,
    selectPlayer: setSelectedId,
    linkSelectedPlayer(authorRef) {
      if (selectedId) {
        setChoicesByCrew({
          ...choicesByCrew,
          [crew.id]: linkPlayer(choices, selectedId, authorRef),
        });
      }
      setSelectedId(null);
    },
    submitPost: () =>
      runCommand(async () => {
        await dispatch(postResult(crew.id, caption, result, choices));
        if (isOpenedFromCrew) {
          navigation.popTo('Crew', {crewId: crew.id});
        } else {
          navigation.replace('Crew', {crewId: crew.id});
        }
      }),
  };
}
