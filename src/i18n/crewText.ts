import {isToday} from 'date-fns/isToday';

import type {
  Crew,
  CrewPost,
  PostContent,
  SharedMatch,
  SharedNight,
} from 'features/crews';
import {formatSetScores, type Team} from 'features/scoring';

import {formatDay, formatTime} from './format';
import {translate} from './translate';

export function formatCrewName(crew: Crew): string {
  return crew.name ?? translate('crews.unnamedCrew');
}

export function formatMemberName(crew: Crew, authorRef: string): string {
  const member = crew.members.find(item => item.authorRef === authorRef);
  return member?.name ?? translate('crews.unnamedMember');
}

export function formatPostTime(timestampMs: number): string {
  return isToday(timestampMs)
    ? formatTime(timestampMs)
    : formatDay(timestampMs);
}

function joinNames([first, second]: string[]): string {
  return second === undefined
    ? first
    : translate('match.pair', {first, second});
}

export function formatSharedTeams({teams}: SharedMatch): Record<Team, string> {
  const formatTeam = (team: Team): string =>
    team === 'B' && teams.B.every(player => player.name === null)
      ? translate('crews.result.opponents', {count: teams.B.length})
      : joinNames(
          teams[team].map(
            ({name}) =>
              name ??
              translate(team === 'A' ? 'match.partner' : 'match.opponent'),
          ),
        );
  return {A: formatTeam('A'), B: formatTeam('B')};
}

/** "Maya", "Noor & Tom" or "Maya, Noor & Tom". */
export function formatStandingNames(
  standings: SharedNight['standings'],
): string {
  const names = standings.map(
    ({name}) => name ?? translate('crews.result.player'),
  );
  return names.length > 2
    ? joinNames([names.slice(0, -1).join(', '), names[names.length - 1]])
    : joinNames(names);
}

/** "Maya won Thursday Americano" */
export function formatNightHeadline({name, standings}: SharedNight): string {
  const winners = standings.filter(({rank}) => rank === standings[0].rank);
  return translate('crews.result.nightWon', {
    count: winners.length,
    names: formatStandingNames(winners),
    night: name,
  });
}

function formatContentSummary(content: PostContent | null): string {
  if (!content) {
    return translate('crews.feed.unreadable');
  }
  if (content.text || content.kind !== 'result') {
    return content.text.replace(/\s+/g, ' ') || translate('crews.photo.label');
  }
  const {result} = content;
  if (result.kind === 'event') {
    return formatNightHeadline(result);
  }
  const {A: teamA, B: teamB} = formatSharedTeams(result);
  const score = formatSetScores(result.sets);
  return translate('match.scoreLabel', {teamA, teamB, score});
}

/** One line for the crew list and for notifications: "Leo: Rematch on Thursday". */
export function formatPostSummary(crew: Crew, post: CrewPost): string {
  return translate('crews.list.lastPost', {
    name:
      post.authorRef === crew.myRef
        ? translate('match.you')
        : formatMemberName(crew, post.authorRef),
    text: formatContentSummary(post.content),
  });
}
