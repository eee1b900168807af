import type {home as english} from 'i18n/en/home';

export const home: typeof english = {
  dayPart: {
    morning: '%{weekday} por la mañana',
    afternoon: '%{weekday} por la tarde',
    evening: '%{weekday} por la noche',
  },
  greeting: 'Hola, %{name}',
  anonymousGreeting: '¿Jugamos?',
  newMatch: 'Nuevo partido',
  newMatchHint: 'Pádel o pickleball',
  newNight: 'Nuevo torneo',
  newNightHint: 'Americano · Mexicano',
  rematch: 'Revancha',
  rematchHint: 'Mismo rival y reglas',
  resume: 'Seguir el partido',
  live: 'En juego',
  liveOnWatch: 'En juego en el reloj',
  lastMatch: 'Último partido',
  courtsMap: 'Mapa de pistas',
  empty: {
    title: 'Anota tu primer partido',
    message:
      'Toca quién gana cada punto. Llevamos el marcador y te decimos quién saca.',
  },
  endLive: {
    title: 'Hay un partido en juego',
    message:
      'Guárdalo sin terminar para empezar otro. Seguirá en tu historial.',
    confirm: 'Guardarlo y empezar otro',
  },
};
