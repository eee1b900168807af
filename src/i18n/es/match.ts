import type {match as english} from 'i18n/en/match';

export const match: typeof english = {
  sport: {
    padel: 'Pádel',
    pickleball: 'Pickleball',
  },
  allSports: 'Todos',
  sportLabel: 'Deporte',
  team: {
    A: 'Nosotros',
    B: 'Rivales',
  },
  pair: '%{first} y %{second}',
  you: 'Tú',
  partner: 'Pareja',
  opponent: 'Rival',
  numberedOpponent: 'Rival %{number}',
  outcome: {
    won: 'Victoria',
    lost: 'Derrota',
    unfinished: 'Sin terminar',
  },
  scoreLabel: '%{teamA} contra %{teamB}: %{score}',
  addPlayer: 'Añadir jugador',
  picker: {
    playerTitle: 'Elige un jugador',
    courtTitle: 'Elige una pista',
    nameLabel: 'Busca o añade un nombre',
    add: 'Añadir «%{name}»',
    taken: '%{name} ya está jugando.',
    clearPlayer: 'Dejar sin nombre',
    clearCourt: 'Sin pista',
    hint: 'Escribe un nombre para añadirlo. Aparecerá aquí la próxima vez.',
    yourName: 'Tu nombre',
  },
  rules: {
    format: {
      label: 'Modalidad',
      doubles: 'Dobles',
      singles: 'Individual',
    },
    deuce: {
      label: 'Con 40–40',
      advantage: 'Ventaja',
      golden: 'Oro',
      star: 'Star',
    },
    deuceName: {
      advantage: 'Con ventajas',
      golden: 'Punto de oro',
      star: 'Star point',
    },
    deuceHint: {
      advantage: 'Hay que ganar dos puntos seguidos.',
      golden: 'El siguiente punto decide el juego.',
      star: 'Dos ventajas y después decide un punto.',
    },
    length: 'Duración',
    oneSet: 'Un set',
    oneGame: 'Un juego',
    bestOfThree: 'Al mejor de tres',
    setsHint: {
      '1': 'El primer set decide el partido.',
      '2': 'Gana quien consiga dos sets.',
    },
    gamesHint: {
      '1': 'El primer juego decide el partido.',
      '2': 'Gana quien consiga dos juegos.',
    },
    superTiebreak: 'Súper tie-break como tercer set',
    superTiebreakHint:
      'Con empate a un set, a 10 puntos con dos de diferencia.',
    shortSets: 'Sets cortos',
    tiebreakHint: 'Sets a %{games} juegos, tie-break con %{games}–%{games}.',
    scoring: {
      label: 'Puntuación',
      sideout: 'Tradicional',
      rally: 'Punto a punto',
    },
    scoringHint: {
      sideout: 'Solo puntúa quien saca.',
      rally: 'Cada jugada suma un punto.',
    },
    gameTo: 'Juego a',
    gameToHint: 'A %{points} puntos con dos de diferencia.',
    pickleballName: '%{scoring} a %{points}',
  },
};
