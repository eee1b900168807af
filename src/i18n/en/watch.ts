export const watch = {
  start: 'On watch',
  banner: {
    waiting: 'Open Rallycall on your watch to start.',
    busy: 'End the other match on your watch to start.',
    scoring: 'Scoring on your watch',
    disconnected: 'Watch disconnected – last score shown',
    incompatible: 'Update Rallycall on your phone and watch.',
    takeOver: 'Score here',
  },
  takeOver: {
    title: 'Score on this phone?',
    message:
      'The match continues from the score shown here, and your watch stops scoring it.',
    disconnectedMessage:
      'Your watch keeps scoring out of range and catches up when it’s back. If you take over, the match continues from the score shown here, and any later rallies on the watch won’t count.',
    confirm: 'Score on this phone',
  },
  section: 'Watch',
  status: {
    reachable: {
      title: 'Watch connected',
      hint: 'Start a match on your watch, or tap “On watch” in New match.',
    },
    unreachable: {
      title: 'Watch not connected',
      hint: 'Open Rallycall on your watch. Matches scored out of range arrive when it’s back.',
    },
    notInstalled: {
      title: 'Rallycall isn’t on your watch',
      hint: 'Install it from the app store on your watch.',
    },
    unpaired: {
      title: 'No watch found',
      hint: 'Pair a watch to score from your wrist and record heart rate and shots.',
    },
    incompatible: {
      title: 'Update needed',
      hint: 'Update Rallycall on your phone and watch. Your watch keeps its matches until then.',
    },
  },
};
