export const progress = {
  title: 'Progress',
  switchSport: '%{sport}. Switch sport',
  sections: {
    label: 'Show',
    trends: 'Trends',
    week: 'Week',
    leaderboards: 'Leaderboards',
  },
  empty: {
    title: {
      padel: 'No padel matches yet',
      pickleball: 'No pickleball matches yet',
    },
    message: 'Your trends and records start with your first match.',
  },
  trend: {
    heading: '%{metric} · %{weeks} weeks',
    winRate: 'Win rate',
    metricLabel: 'Statistic',
    metric: {
      matches: 'Wins',
      points: 'Overall',
      serve: 'Serve',
      return: 'Return',
    },
    change: '%{change} since %{date}',
    sample: '%{tally} in the %{weeks} weeks from %{date}',
    summary: '%{metric} by week: %{values}',
    tooFewTitle: 'Not enough play yet',
    tooFewMatches:
      'The line starts once you finish %{minimum} matches within %{weeks} weeks.',
    tooFewRallies:
      'The line starts once you score %{minimum} of these rallies live within %{weeks} weeks.',
  },
  records: {
    title: 'Personal records',
    winCount: {
      one: '1 win',
      other: '%{count} wins',
    },
    longestStreak: 'Longest streak',
    longestMatch: 'Longest match',
    bestPointWinRate: 'Best share of rallies',
    comebacks: 'Comebacks',
  },
  week: {
    previous: 'Previous week',
    next: 'Next week',
    range: '%{start} – %{end}',
    record: '%{won} won, %{lost} lost',
    onCourt: '%{duration} on court',
    was: 'was %{percent}',
    weekBefore: 'The week before',
    empty: 'No matches',
    emptyHint: 'Play or add a match and the report fills in.',
    drillReview: 'Did the drill work?',
    verdict: {
      improved: '%{focus}: better than the week before.',
      unchanged: '%{focus}: level with the week before.',
      declined: '%{focus}: not there yet.',
      tooFew: '%{focus}: too early to tell.',
    },
    verdictDetail:
      'You won %{percent} (%{tally}), against %{previousPercent} (%{previousTally}).',
    tooFewDetail:
      'The coach needs %{minimum} of these rallies in the week. It has %{played}.',
    nextDrill: 'Work on this next',
    nextDrillDetail: 'Where the week’s last match left the most room.',
  },
  locked: {
    trends: {
      title: 'Watch your game grow',
      message:
        'Pro charts your wins, serve and return week by week, and keeps your personal records.',
    },
    week: {
      title: 'Your week, from the coach',
      message:
        'Pro compares each week with the last and tells you whether the drill worked.',
    },
  },
};
