export const people = {
  title: 'People',
  add: 'Add a player',
  newName: 'New player’s name',
  search: 'Search by name',
  players: 'Players',
  you: 'That’s you',
  addYourName: 'Add your name',
  noSearchResult: 'Nobody has that name.',
  alreadyAdded: '%{name} is already in People.',
  empty: {
    title: 'Who do you play with?',
    message:
      'Name your partners and opponents, here or when you set up a match, and your records build up by themselves.',
  },
  nightGameCount: {one: '1 night game', other: '%{count} night games'},
  notPlayed: 'Not played yet',
  lastPlayed: 'Last played: %{day}',
  winLoss: '%{wonCount} won, %{lostCount} lost',
  standouts: {
    title: 'Partners and rivals',
    together: 'Best partner',
    against: 'Nemesis',
    withNightGames: 'night games included',
    noSample: {
      together: 'Needs %{count} results with the same partner.',
      against: 'Needs %{count} results against the same player.',
    },
    nobody: {
      together: 'No win with a regular partner yet.',
      against: 'No regular opponent has the better of you.',
    },
    basis: 'By win rate in both sports, from %{count} results up.',
    teaser: 'Who’s your best partner? And your nemesis?',
  },
  player: {
    title: 'Player',
    together: 'Together',
    against: 'Head to head',
    matches: 'Matches',
    nightGames: 'Night games',
    winRate: 'You won %{percent}',
    noResults: 'No results yet',
    noMatches: 'Matches with or against %{name} will appear here.',
    lockedTitle: 'Your record with %{name}',
    lockedMessage:
      'See how you do together and head to head, with every match you’ve shared.',
    missing: {
      title: 'This player is gone',
      message: 'They were removed, or merged into another player.',
    },
  },
  rename: {
    action: 'Rename',
    title: 'Player’s name',
    taken: '%{name} is already in People. Same person? Use Merge.',
    takenByRemoved:
      'You removed or merged a player called %{name}. Same person? Add them back, then use Merge.',
  },
  remove: {
    action: 'Remove',
    title: 'Remove %{name}?',
    message:
      'They leave People and the player lists. Your matches and nights keep their name, and adding it again brings them back.',
    confirm: 'Remove player',
  },
  merge: {
    action: 'Merge',
    title: 'Merge a duplicate',
    question: 'Who is %{name} the same person as?',
    message:
      'Every match and night of %{fromName} moves to %{toName}, and only %{toName} stays in People. This can’t be undone.',
    confirm: 'Merge players',
    chooseAgain: 'Choose someone else',
    done: '%{fromName} is now %{toName}',
    conflict: {
      match:
        '%{fromName} and %{toName} were both in a match on %{date}, so they can’t be the same person. If that’s a mistake, edit its players first.',
      event:
        '%{fromName} and %{toName} were both in the night “%{name}”, so they can’t be the same person.',
    },
  },
};
