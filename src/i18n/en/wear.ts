export const wear = {
  start: 'Start',
  back: 'Back',
  undo: 'Undo',
  done: 'Done',
  ok: 'OK',
  retry: 'Try again',
  incompatible: 'Update both Rallycall apps',
  waitingMatches: {
    one: '1 match to send',
    other: '%{count} matches to send',
  },
  options: {
    title: 'Options',
    hint: 'Tap to change',
    firstServe: 'First serve',
    thirdSet: 'Third set',
    fullSet: 'Full set',
    gamesPerSet: 'Games in a set',
    players: 'Players',
    noNames: 'No names',
  },
  side: {right: 'right', left: 'left', receiverChoice: 'any side'},
  heartRate: 'Heart rate %{bpm}',
  end: {title: 'End match?', save: 'End and save'},
  units: {minutes: 'min', bpm: 'avg bpm', calories: 'kcal'},
  onPhone: 'On your phone',
  onWatch: 'Saved on watch',
  notice: {
    takenOver: {
      title: 'Moved to phone',
      message: 'Your phone is scoring this match now.',
    },
    deleted: {
      title: 'Match deleted',
      message: 'It was deleted on your phone.',
    },
    saveFailed: {
      title: 'Not saved',
      message: 'Your last tap didn’t count. Free up space on your watch.',
    },
    loadFailed: {
      title: 'Can’t open',
      message: 'Your matches couldn’t be read. Nothing was deleted.',
    },
  },
};
