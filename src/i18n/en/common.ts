export const common = {
  appName: 'Rallycall',
  back: 'Back',
  goBack: 'Go back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  save: 'Save',
  share: 'Share',
  undo: 'Undo',
  retry: 'Try again',
  loading: 'Loading',
  openSettings: 'Open Settings',
  pro: 'Pro',
  unlockPro: 'Unlock with Pro',
  today: 'Today',
  increase: 'Increase: %{label}',
  decrease: 'Decrease: %{label}',
  percent: '%{value}%',
  minutes: '%{minutes} min',
  hoursAndMinutes: '%{hours} h %{minutes} min',
  speed: {
    metric: '%{value} km/h',
    imperial: '%{value} mph',
  },
  distance: {
    metric: '%{value} km',
    imperial: '%{value} mi',
  },
  estimates:
    'Heart rate, calories, shots and speeds are fitness estimates, not medical advice.',
  nameError: {
    empty: 'Enter a name.',
    tooLong: 'Use 30 characters or fewer.',
  },
  saveFailed:
    'That wasn’t saved. Check that your phone has free space, then try again.',
  loadFailed: {
    title: 'This didn’t load',
    message: 'Your matches are safe. Give it another go.',
  },
  crash: {
    title: 'That one hit the net',
    message: 'This screen ran into a problem. Everything you scored is saved.',
  },
  database: {
    failed: {
      title: 'Your matches won’t open',
      message:
        'Nothing has been deleted. Free up some space or restart your phone, then try again.',
    },
    newer: {
      title: 'Update Rallycall',
      message:
        'Your matches were saved by a newer version of the app. They are untouched, and will open as soon as you update.',
    },
  },
  tabs: {
    home: 'Home',
    history: 'History',
    crews: 'Crews',
    people: 'People',
    progress: 'Progress',
  },
  image: {
    saved: 'Saved to your photos',
    denied:
      'Rallycall can’t add to your photos. Allow it in Settings, or use Share.',
    failed: 'The picture couldn’t be made. Try again.',
  },
  shareFailed: 'Sharing didn’t work. Try again.',
};
