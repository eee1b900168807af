export const home = {
  dayPart: {
    morning: '%{weekday} morning',
    afternoon: '%{weekday} afternoon',
    evening: '%{weekday} evening',
  },
  greeting: 'Ready, %{name}?',
  anonymousGreeting: 'Let’s play',
  newMatch: 'New match',
  newMatchHint: 'Padel or pickleball',
  newNight: 'New night',
  newNightHint: 'Americano · Mexicano',
  rematch: 'Rematch',
  rematchHint: 'Same sides and rules',
  resume: 'Resume match',
  live: 'Live',
  liveOnWatch: 'Live on watch',
  lastMatch: 'Last match',
  courtsMap: 'Courts map',
  empty: {
    title: 'Score your first match',
    message:
      'Tap who won each rally. We keep the score and tell you who serves.',
  },
  endLive: {
    title: 'A match is still going',
    message:
      'Save it as unfinished to start a new one. It stays in your history.',
    confirm: 'Save it and start anew',
  },
};
