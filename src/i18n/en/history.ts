export const history = {
  title: 'History',
  filter: 'Show',
  nights: 'Nights',
  matchCount: {
    one: '1 match',
    other: '%{count} matches',
  },
  wonCount: {
    one: '1 won',
    other: '%{count} won',
  },
  thisWeek: 'This week',
  addResult: 'Add a result',
  empty: {
    title: 'No matches yet',
    message:
      'Every match you score lands here. Played without the app? Add the result.',
  },
  delete: {
    title: 'Delete this match?',
    message: '%{match}. Its stats go with it, and this can’t be undone.',
    confirm: 'Delete match',
  },
};
