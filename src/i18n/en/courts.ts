export const courts = {
  title: 'Courts map',
  list: 'Your courts',
  choices: '%{count} courts here',
  pinLabel: 'Pin: %{name}',
  clusterLabel: '%{count} courts, including %{name}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  showAll: 'Show all courts',
  scale: '%{distance} %{unit}',
  scaleLabel: 'Map scale: %{scale}',
  pinned: 'On your map',
  unpinned: 'No pin',
  noMatches: 'No matches yet',
  empty: {
    title: 'No courts yet',
    message:
      'Choose a court when you set up a match. It gets a pin where you’re standing.',
  },
  noPins: {
    title: 'No pins yet',
    message:
      'A court gets its pin when you choose it for a match, if Rallycall may use your location. You can also open a court below and pin it while you’re there.',
  },
  court: {
    title: 'Court',
    matches: 'Matches',
    noMatches: 'Matches you play here will appear on this page.',
    rename: 'Rename',
    name: 'Court’s name',
    nameTaken: 'You already have a court called %{name}.',
    pinHere: 'I’m here: pin it',
    removePin: 'Remove pin',
    removePinTitle: 'Remove this pin?',
    removePinMessage:
      'The court and its matches stay. To pin it again, you need to be there.',
    denied: 'Location is off for Rallycall, so this court has no pin.',
    unavailable:
      'Your phone couldn’t find its position. Check that location is on, or step outside.',
    missing: {
      title: 'This court is gone',
      message: 'It’s no longer among your courts.',
    },
  },
};
