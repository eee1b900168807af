export const matchSetup = {
  title: 'New match',
  start: 'Start',
  servesFirst: 'First serve: %{name}',
  change: 'Change',
  changeServer: 'Change who serves first',
  serveSheet: {
    title: 'Who serves first?',
    team: 'Opening team',
    A: 'Our first server',
    B: 'Their first server',
  },
  editPlayers: {
    title: 'Edit players',
    hint: 'The score stays as it is. Each player takes over the serves of their spot.',
  },
};
