export const coach = {
  title: 'Coach',
  drillLength: '%{minutes} min drill',
  focus: {
    serve: 'Serve',
    return: 'Return',
    pressure: 'Big points',
    recovery: 'Bouncing back',
  },
  subject: {
    padel: {
      serve: 'points on serve',
      return: 'points on return',
      pressure: 'break and tie-break points',
      recovery: 'points straight after losing one',
    },
    pickleball: {
      serve: 'rallies on serve',
      return: 'rallies on return',
      pressure: 'rallies at the end of a game',
      recovery: 'rallies straight after losing one',
    },
  },
  weak: {
    title: 'You lost %{percent} of %{subject}.',
    detail: 'That’s %{tally}, about %{excess} more than in an even match.',
  },
  solid: {
    title: 'No weak spot in this one.',
    detail:
      'Most room to grow: %{subject}, where you won %{percent} (%{tally}).',
  },
  tooFew: {
    title: 'Too short to call.',
    detail: 'The coach needs at least %{minimum}. This match had %{played}.',
  },
  drill: {
    title: 'Drill',
    setup: 'Setup',
    steps: 'Steps',
    target: 'Target',
    related: 'Also works on this',
    partner: 'Practice partner',
    aim: 'Aim here',
    playerCount: {
      one: 'On your own',
      other: '%{count} players',
    },
  },
};
