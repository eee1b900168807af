export const insights = {
  title: 'Match summary',
  headline: {
    won: 'You won',
    comeback: 'Comeback win',
    lost: 'Not this time',
    unfinished: 'Unfinished',
  },
  stoppedAt: 'Stopped at %{score}',
  undoLastPoint: 'Undo last point',
  resume: 'Resume',
  editPlayers: 'Edit players',
  story: 'Story',
  tally: '%{won} of %{total}',
  tiebreak: 'Tie-break',
  setName: {
    padel: 'Set %{number}',
    pickleball: 'Game %{number}',
  },
  pointsWon: {
    padel: 'Points won',
    pickleball: 'Rallies won',
  },
  rallyCount: {
    padel: {
      one: '1 point',
      other: '%{count} points',
    },
    pickleball: {
      one: '1 rally',
      other: '%{count} rallies',
    },
  },
  rally: {
    winner: {
      A: 'We won it',
      B: 'They won it',
    },
    breakPoint: 'Break point',
    decidingPoint: 'Deciding point',
    previous: 'Previous point',
    next: 'Next point',
  },
  momentum: {
    title: 'Momentum',
    bestRun: 'Best run: %{run}',
    hint: 'Touch the chart to see the score',
    summary:
      'Momentum in rallies won. Biggest lead: %{lead}. Biggest deficit: %{deficit}.',
  },
  statistics: {
    title: 'Stats',
    serve: 'Won on serve',
    return: 'Won on return',
    serviceGames: 'Service games',
    breakPoints: 'Break points',
    decidingPoints: 'Deciding points',
    tiebreakPoints: 'Tie-break points',
    sideOuts: 'Side-out conversion',
    sideOutsHint:
      'Side-out conversion: the other side’s service turns that ended without a point.',
    bestRun: 'Best run',
    comparison: '%{label}: us %{teamA}, them %{teamB}',
  },
  servers: {
    title: 'By server',
  },
  longest: {
    title: 'Longest rallies',
    atScore: 'At %{score}',
    seconds: '%{seconds} s',
    method: {
      shots: 'Estimated from your own shots, as your watch counted them.',
      taps: 'Time between taps, so it includes getting ready to serve. Game breaks are left out.',
    },
  },
  heartRate: {
    title: 'Heart rate',
    detail: 'Average %{average} · peak %{max} bpm',
    bpm: '%{value} bpm',
    hint: 'Dots are points won, rings are points lost',
    summary: 'Heart rate from %{min} to %{max} bpm. Points marked: %{marked}.',
  },
  shots: {
    title: 'Your shots',
    count: {
      one: '1 shot',
      other: '%{count} shots',
    },
    forehand: 'Forehands',
    backhand: 'Backhands',
    volley: 'Volleys',
    smash: 'Smashes',
  },
  workout: {
    topSmash: 'Top smash (estimate)',
    calories: 'Calories',
    kilocalories: '%{value} kcal',
    steps: 'Steps',
    distance: 'Distance',
  },
  share: {
    title: 'Share this match',
    text: 'Send the score',
    textHint: 'As text, in any app',
    crew: 'Post to a crew',
    crewHint: 'As a match card in its feed',
  },
  noAnalysis: {
    title: 'Just the result',
    entered:
      'This match counts in your record and trends. Score the next one live to get stats, momentum and a coach note.',
    noRallies: 'No rallies were scored, so there is nothing to analyse.',
  },
  locked: {
    title: 'See how it was decided',
    message:
      'Your latest match is always free. Pro keeps the stats, momentum and coach note of every match.',
  },
  notFound: {
    title: 'This match is gone',
    message: 'It was deleted, here or on another of your devices.',
  },
  addResult: {
    saved: 'Result saved',
    checkScore: 'Check the final score.',
    save: 'Save result',
    score: 'Final score',
    ifPlayed: 'If played',
    optional: 'Optional',
    tiebreakOf: '%{set} tie-break',
    field: '%{set}: %{team}',
    error: {
      invalidNumber: 'Enter both sides’ scores as whole numbers.',
      impossibleSet:
        'A set can’t end %{score}. It goes to %{games} games with a lead of two, or ends %{longGames}–%{shortGames} or %{longGames}–%{games}.',
      impossibleSuperTiebreak:
        'A super tie-break can’t end %{score}. It stops at 10, or at the first lead of two after that.',
      superTiebreakOff:
        '%{score} looks like a super tie-break. Turn on “%{rule}” in the rules.',
      impossibleGame:
        'A game can’t end %{score}. It stops at %{points}, or at the first lead of two after that.',
      impossibleTiebreak:
        'The winner of the set wins its tie-break: at 7, or at the first lead of two after that.',
      setAfterMatchEnd:
        'The match was already won. Clear this score, or check the ones above.',
      noWinner:
        'Nobody has won a best of three yet. Add the missing score, or change the length in the rules.',
    },
    discard: {
      title: 'Discard this result?',
      message: 'The score you typed hasn’t been saved.',
      confirm: 'Discard',
    },
    day: {
      title: 'Day played',
      previousMonth: 'Previous month',
      nextMonth: 'Next month',
    },
  },
};
