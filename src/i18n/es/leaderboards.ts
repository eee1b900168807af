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
    'El ranking no se ha abierto. Comprueba la conexión y vuelve a intentarlo.',
  notConfigured: {
    title: 'Tus totales hasta hoy',
    message:
      'Los rankings de %{network} aún no están disponibles. Sigue jugando: cada partido que anotas en directo suma.',
  },
  leave: 'Dejar de compartir mis totales',
};
