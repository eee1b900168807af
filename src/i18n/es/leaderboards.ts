import type {leaderboards as english} from 'i18n/en/leaderboards';

export const leaderboards: typeof english = {
  network: {gameCenter: 'Game Center', playGames: 'Play Juegos'},
  boards: {
    padelWins: 'Victorias en pádel',
    pickleballWins: 'Victorias en pickleball',
    matchesPlayed: 'Partidos jugados',
  },
  scope: {global: 'Global', friends: 'Amigos'},
  rule: 'Solo cuentan los partidos terminados que anotaste en directo.',
  signedOut: {
    title: 'Descubre tu puesto',
    message:
      'Compara estos tres totales con tus amigos y con todo el mundo en %{network}. No se comparte nada más.',
    action: 'Entrar con %{network}',
  },
  signInFailed:
    'No has iniciado sesión. Entra en la cuenta de juegos desde los ajustes del móvil y vuelve a intentarlo.',
  openFailed:
    'La clasificación no se ha abierto. Comprueba la conexión y vuelve a intentarlo.',
  notConfigured: {
    title: 'Aquí no hay clasificaciones',
    message:
      'Esta versión de Rallycall no está conectada a %{network}. Tus totales siguen sumando.',
  },
  leave: 'Dejar de compartir mis totales',
};
