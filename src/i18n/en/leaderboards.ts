export const leaderboards = {
  network: {gameCenter: 'Game Center', playGames: 'Play Games'},
  boards: {
    padelWins: 'Padel wins',
    pickleballWins: 'Pickleball wins',
    matchesPlayed: 'Matches played',
  },
  scope: {global: 'Global', friends: 'Friends'},
  rule: 'Only finished matches that you scored live count.',
  signedOut: {
    title: 'See where you rank',
    message:
      'Compare these three totals with your friends and everyone else on %{network}. Nothing else is shared.',
    action: 'Join with %{network}',
  },
  signInFailed:
    'You’re not signed in. Sign in to your phone’s game account in its settings, then try again.',
  openFailed:
    'The leaderboard didn’t open. Check your connection, then try again.',
  notConfigured: {
    title: 'Your totals so far',
    message:
      '%{network} rankings aren’t available yet. Keep playing: every match you score live adds to these totals.',
  },
  leave: 'Stop sharing my totals',
};
