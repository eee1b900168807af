import type {EventRecord, Standing} from 'features/events';
import type {MatchOverview} from 'features/matches';
import {getNameKey, MY_PLAYER_ID} from 'features/players';

import {listActiveMembers, type Crew, type CrewMember} from './crew';
import type {SharedPlayer, SharedResult} from './postContent';

/** A result on this phone, with local player ids. `standings` are not empty. */
export type ResultSource =
  | {kind: 'match'; match: MatchOverview}
  | {kind: 'event'; event: EventRecord; standings: Standing[]};

/** The member of a crew for each local player id. Null records the choice of no member. */
export type PlayerLinks = Record<string, string | null>;

type FindName = (playerId: string) => string | null;

/** Leaves out players without a finished game. Null when nobody has one. */
export function createNightSource(
  event: EventRecord,
  allStandings: Standing[],
): ResultSource | null {
  const standings = allStandings.filter(({playedCount}) => playedCount > 0);
  return standings.length > 0 ? {kind: 'event', event, standings} : null;
}

export function listResultPlayerIds(source: ResultSource): string[] {
  return source.kind === 'match'
    ? [...source.match.setup.teamA, ...source.match.setup.teamB]
    : source.standings.map(standing => standing.playerId);
}

/** Links the user to themselves, then applies earlier choices, then unique equal names. A member is linked once. */
export function suggestPlayerLinks(
  playerIds: string[],
  crew: Crew,
  earlierLinks: PlayerLinks,
  findName: FindName,
): PlayerLinks {
  const members = listActiveMembers(crew);
  const freeRefs = new Set(members.map(member => member.authorRef));
  const links: PlayerLinks = {};

  function findNamesake(playerId: string): string | undefined {
    const name = findName(playerId);
    const namesakes = members.filter(
      member =>
        name && member.name && getNameKey(member.name) === getNameKey(name),
    );
    return namesakes.length === 1 ? namesakes[0].authorRef : undefined;
  }

  const rules: ((playerId: string) => string | null | undefined)[] = [
    playerId => (playerId === MY_PLAYER_ID ? crew.myRef : undefined),
    playerId => earlierLinks[playerId],
    findNamesake,
    () => null,
  ];
  for (const findLink of rules) {
    for (const playerId of playerIds.filter(id => !(id in links))) {
      const authorRef = findLink(playerId);
      if (authorRef === null || (authorRef && freeRefs.delete(authorRef))) {
        links[playerId] = authorRef;
      }
    }
  }
  return links;
}

/** Linking a member to a player unlinks that member from any other. */
export function linkPlayer(
  links: PlayerLinks,
  playerId: string,
  authorRef: string | null,
): PlayerLinks {
  const otherLinks = Object.entries(links).filter(
    ([, linkedRef]) => linkedRef === null || linkedRef !== authorRef,
  );
  return {...Object.fromEntries(otherLinks), [playerId]: authorRef};
}

export function createSharedResult(
  source: ResultSource,
  members: CrewMember[],
  links: PlayerLinks,
  findName: FindName,
): SharedResult {
  function createPlayer(playerId: string): SharedPlayer {
    const authorRef = links[playerId] ?? null;
    const member = members.find(item => item.authorRef === authorRef);
    return {name: findName(playerId) ?? member?.name ?? null, authorRef};
  }

  if (source.kind === 'event') {
    return {
      kind: 'event',
      id: source.event.id,
      name: source.event.name,
      startedAt: source.event.createdAt,
      standings: source.standings.map(({playerId, rank, points}) => ({
        ...createPlayer(playerId),
        rank,
        points,
      })),
    };
  }
  const {id, setup, startedAt, endedAt, winner, sets} = source.match;
  return {
    kind: 'match',
    id,
    sport: setup.rules.sport,
    startedAt,
    endedAt: endedAt ?? startedAt,
    winner,
    sets,
    teams: {A: setup.teamA.map(createPlayer), B: setup.teamB.map(createPlayer)},
  };
}
