export const backup = {
  cloud: 'Your cloud',
  files: 'Files',
  save: {
    title: 'Save a backup',
    hint: 'One file with all your matches, nights, players and courts. It’s also how you move between iPhone and Android.',
    never: 'None saved from here yet',
    last: 'Last saved: %{time}',
    health: 'Include health values',
    healthHint:
      'Heart rate, calories, steps and distance. Anyone with the file can read them.',
    crews: 'Include crew access',
    crewsHint: 'Anyone with the file can read your crews and post as you.',
    ownerWarning: 'Without crew access, this file won’t bring back your crew.',
    confirm: 'Save file',
    done: 'Backup saved',
    failed: 'The file wasn’t saved. Check your free space and try again.',
    tooLarge:
      'This backup is over %{megabytes} MB. Save it without health values.',
  },
  import: {
    title: 'Import a backup',
    hint: 'See what it adds before anything changes',
    previewTitle: 'Add from this backup?',
    savedAt: 'Saved: %{time}',
    keeps: 'Nothing on this device is deleted, and newer edits stay.',
    count: {
      match: {one: 'match', other: 'matches'},
      event: {one: 'night', other: 'nights'},
      player: {one: 'player', other: 'players'},
      court: {one: 'court', other: 'courts'},
      crew: {one: 'crew', other: 'crews'},
      health: {one: 'workout', other: 'workouts'},
      updated: {one: 'update', other: 'updates'},
    },
    confirm: 'Import',
    done: 'Backup imported',
    failed: 'Nothing was imported. Check your free space and try again.',
    pickFailed: 'That file couldn’t be opened. Download it first, then retry.',
    nothingNew: {
      title: 'Nothing new to add',
      message: 'Everything in this backup is already on this device.',
    },
    refusedTitle: 'This file can’t be imported',
    unchanged: 'Nothing on this device has changed.',
    chooseAnother: 'Choose another file',
    refusal: {
      empty: 'The file is empty. Download it or save it again.',
      foreign:
        'It isn’t a Rallycall backup. Look for a file named rallycall-backup with a date.',
      truncated:
        'The backup is cut short or damaged. Download it or save it again.',
      damaged:
        'Part of the backup is damaged or was edited. Save a new one on the other device.',
      newerVersion:
        'It was saved by a newer version of Rallycall. Update the app, then import it.',
      tooLarge: 'It’s larger than %{megabytes} MB, the most a backup can be.',
    },
  },
  csv: {
    title: 'Export matches as CSV',
    hint: {
      one: '1 match, ready for a spreadsheet',
      other: '%{number} matches, ready for a spreadsheet',
    },
    empty: 'Finish a match and you can export it here',
    done: 'Matches exported',
    column: {
      date: 'Date',
      time: 'Time',
      sport: 'Sport',
      playerA1: 'Us 1',
      playerA2: 'Us 2',
      playerB1: 'Them 1',
      playerB2: 'Them 2',
      result: 'Result',
      score: 'Score',
      minutes: 'Minutes',
      court: 'Court',
      rules: 'Rules',
    },
  },
  erase: {
    title: 'Delete all my data',
    hint: 'On this device, or in your cloud too',
    where: 'Delete from',
    scope: {device: 'This device', everywhere: 'Cloud too'},
    scopeHint: {
      device:
        'Sync turns off here. What’s in %{provider} and on your other devices stays.',
      everywhere:
        'Also empties %{provider}. Your other devices ask before they upload again.',
    },
    message:
      'Every match, night, player, court, badge, crew and setting goes. Workouts in your health app, crew posts and Pro stay.',
    ownerWarning:
      'You own a crew. Hand it over or delete it first, or it may be left without an owner.',
    continue: 'Continue',
    confirmTitle: 'Delete everything?',
    confirmMessage: {
      device: 'All your data is deleted from this device. There’s no undo.',
      everywhere:
        'All your data is deleted from this device and from %{provider}. There’s no undo.',
    },
    confirm: 'Delete everything',
    done: 'Your data is deleted',
    failed: {
      device: 'Your data wasn’t fully deleted. Try again.',
      everywhere:
        'Your data wasn’t fully deleted. Check that you’re online and signed in, then try again.',
    },
  },
};
