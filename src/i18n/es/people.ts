import type {people as english} from 'i18n/en/people';

export const people: typeof english = {
  title: 'Gente',
  add: 'Añadir un jugador',
  newName: 'Nombre del nuevo jugador',
  search: 'Buscar por nombre',
  players: 'Jugadores',
  you: 'Eres tú',
  addYourName: 'Añade tu nombre',
  noSearchResult: 'Nadie se llama así.',
  alreadyAdded: '%{name} ya está en Gente.',
  empty: {
    title: '¿Con quién juegas?',
    message:
      'Pon nombre a tus parejas y rivales, aquí o al preparar un partido, y tu balance con cada uno se irá sumando solo.',
  },
  nightGameCount: {
    one: '1 partida de torneo',
    other: '%{count} partidas de torneo',
  },
  notPlayed: 'Aún no habéis jugado',
  lastPlayed: 'Última vez: %{day}',
  winLoss: 'Victorias: %{wonCount}, derrotas: %{lostCount}',
  standouts: {
    title: 'Parejas y rivales',
    together: 'Mejor pareja',
    against: 'Bestia negra',
    withNightGames: 'con partidas de torneo',
    noSample: {
      together: 'Hacen falta %{count} resultados con la misma pareja.',
      against: 'Hacen falta %{count} resultados contra la misma persona.',
    },
    nobody: {
      together: 'Aún no has ganado con una pareja habitual.',
      against: 'Ningún rival habitual te lleva ventaja.',
    },
    basis:
      'Por porcentaje de victorias en ambos deportes, a partir de %{count} resultados.',
    teaser: '¿Quién es tu mejor pareja? ¿Y tu bestia negra?',
  },
  player: {
    title: 'Jugador',
    together: 'En pareja',
    against: 'Cara a cara',
    matches: 'Partidos',
    nightGames: 'En torneos',
    winRate: 'Ganas el %{percent}',
    noResults: 'Aún sin resultados',
    noMatches: 'Aquí aparecerán tus partidos con o contra %{name}.',
    lockedTitle: 'Tu balance con %{name}',
    lockedMessage:
      'Mira cómo os va en pareja y cara a cara, con todos vuestros partidos.',
    missing: {
      title: 'Este jugador ya no está',
      message: 'Se ha quitado o se ha unido con otro jugador.',
    },
  },
  rename: {
    action: 'Renombrar',
    title: 'Nombre del jugador',
    taken: '%{name} ya está en Gente. ¿Es la misma persona? Usa Unir.',
    takenByRemoved:
      'Quitaste o uniste a alguien que se llama %{name}. ¿Es la misma persona? Vuelve a añadir ese nombre y usa Unir.',
  },
  remove: {
    action: 'Quitar',
    title: '¿Quitar a %{name}?',
    message:
      'Dejará de salir en Gente y en las listas. Tus partidos y torneos conservan su nombre, y volverá si lo añades de nuevo.',
    confirm: 'Quitar jugador',
  },
  merge: {
    action: 'Unir',
    title: 'Unir un duplicado',
    question: '¿Quién es la misma persona que %{name}?',
    message:
      'Todos los partidos y torneos de %{fromName} pasan a %{toName}, y solo %{toName} queda en Gente. No se puede deshacer.',
    confirm: 'Unir jugadores',
    chooseAgain: 'Elegir a otra persona',
    done: '%{fromName} es ahora %{toName}',
    conflict: {
      match:
        '%{fromName} y %{toName} coincidieron en un partido el %{date}, así que no pueden ser la misma persona. Si es un error, edita antes sus jugadores.',
      event:
        '%{fromName} y %{toName} coincidieron en el torneo «%{name}», así que no pueden ser la misma persona.',
    },
  },
};
