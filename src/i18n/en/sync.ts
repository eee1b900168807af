export const sync = {
  title: 'Sync and backup',
  provider: {icloud: 'iCloud', googleDrive: 'Google Drive'},
  manage: 'Backup, export and delete',
  switch: 'Sync with %{provider}',
  switchHint: 'Matches, nights, players, courts, badges and crews.',
  changeAccount: 'Use another Google account',
  signInFailed: 'Signing in didn’t work. Check your connection and try again.',
  healthNote:
    'Heart rate, calories, steps and distance never go to the cloud. A new phone reads them back from your health app where it can, and a backup file can carry them.',
  restore: 'Restore my matches',
  restored: {
    one: '1 match is back',
    other: '%{number} matches are back',
  },
  crewBackup: {
    text: 'You own a crew and sync is off. A backup keeps it yours if you lose this phone.',
    action: 'Save a backup',
  },
  heading: {
    synced: 'Synced',
    syncing: 'Syncing…',
    restoring: 'Restoring…',
    off: 'Sync off',
    paused: 'Sync paused',
    update: 'Update Rallycall',
  },
  message: {
    syncing: 'Checking %{provider}. You can keep playing.',
    restoring: 'Bringing your matches back from %{provider}.',
    synced: '%{provider} · %{time}',
    waitingForFiles: '%{provider} is still downloading your matches.',
    damagedFile:
      'A file in %{provider} can’t be read. Everything else is synced, and nothing was deleted.',
    updateRequired:
      'Another device syncs with a newer version. Update the app to see its changes here.',
    turnedOff: 'It’s turned off on this device. Your matches stay here.',
    full: '%{provider} is full. Free up some space there. Your matches stay here.',
    offline: 'You’re offline. Sync carries on when you’re back.',
    failed: 'The last sync didn’t finish. Your matches stay here.',
    otherAccount:
      'This isn’t the %{provider} account you synced with before, or it was emptied.',
    cloudErased: 'Your data was deleted from %{provider} on another device.',
  },
  signedOut: {
    icloud:
      'Sign in to iCloud and turn on iCloud Drive for Rallycall. Your matches stay here.',
    googleDrive:
      'Sign in with Google to keep your matches in your own Drive. They stay here too.',
  },
  action: {
    syncNow: 'Sync now',
    turnOn: 'Turn on sync',
    signIn: 'Sign in with Google',
    decide: 'Choose what to do',
  },
  question: {
    otherAccount: {
      title: 'Merge with this account?',
      message:
        'Your matches, players and crews on this device go to this %{provider} account, and whatever it holds comes here. This can’t be undone, so only merge if the account is yours.',
      confirm: 'Merge',
    },
    cloudErased: {
      title: 'Upload your data again?',
      message:
        'This device still has your matches. Uploading puts them back in %{provider} and on your other devices. To remove them here too, use Delete all my data.',
      confirm: 'Upload again',
    },
  },
};
