export const story = {
  title: 'Story',
  preview: 'Story preview: %{summary}',
  headline: {
    comeback: 'Comeback complete.',
    sweep: 'Clean sweep.',
    won: 'That’s a win.',
    lost: 'Next one’s ours.',
    unfinished: 'To be continued.',
  },
  photo: {
    title: 'Photo',
    replace: 'Choose another photo',
    remove: 'Remove photo',
    zoom: 'Zoom',
    hint: 'Drag the photo to move it and pinch to zoom.',
    failed: 'That photo couldn’t be opened. Try another one.',
  },
  layout: {
    title: 'Layout',
    poster: 'Poster',
    broadcast: 'Broadcast',
    numerals: 'Big score',
  },
  stickers: {
    title: 'Stickers',
    hint: 'Drag a sticker to move it. Heart rate and calories appear only if you add them.',
    empty:
      'Stickers show the stats of a match scored live. This result has none.',
  },
  stat: {
    time: 'Time',
    pointsWon: 'Points won',
    bestRun: 'Best run',
    serve: 'Won on serve',
    topSmash: 'Top smash',
    shots: 'Shots',
    calories: 'Calories',
    peakHeartRate: 'Peak bpm',
  },
  removeWatermark: 'Remove the watermark with Pro',
  notFound: {
    title: 'This match is gone',
    message: 'It was deleted, so there is no story to tell.',
  },
};
