import type {coach as english} from 'i18n/en/coach';

export const coach: typeof english = {
  title: 'Entrenador',
  drillLength: '%{minutes} min',
  focus: {
    serve: 'Saque',
    return: 'Resto',
    pressure: 'Puntos clave',
    recovery: 'Reacción',
  },
  subject: {
    padel: {
      serve: 'los puntos al saque',
      return: 'los puntos al resto',
      pressure: 'los puntos de break y de tie-break',
      recovery: 'los puntos justo después de perder uno',
    },
    pickleball: {
      serve: 'las jugadas al saque',
      return: 'las jugadas al resto',
      pressure: 'las jugadas del final del juego',
      recovery: 'las jugadas justo después de perder una',
    },
  },
  weak: {
    title: 'Perdiste el %{percent} de %{subject}.',
    detail: 'Son %{tally}: cerca de %{excess} más que en un partido igualado.',
  },
  solid: {
    title: 'Sin puntos débiles esta vez.',
    detail:
      'Tu mayor margen de mejora: %{subject}, donde ganaste el %{percent} (%{tally}).',
  },
  tooFew: {
    title: 'Demasiado corto para opinar.',
    detail:
      'El entrenador necesita al menos %{minimum}. Este partido tuvo %{played}.',
  },
  drill: {
    title: 'Ejercicio',
    setup: 'Preparación',
    steps: 'Pasos',
    target: 'Objetivo',
    related: 'Para seguir trabajándolo',
    partner: 'Compañero',
    aim: 'Apunta aquí',
    playerCount: {
      one: 'Sin compañero',
      other: '%{count} jugadores',
    },
  },
};
