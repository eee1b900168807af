import type {insights as english} from 'i18n/en/insights';

export const insights: typeof english = {
  title: 'Resumen',
  headline: {
    won: 'Victoria',
    comeback: 'Remontada',
    lost: 'Esta vez no',
    unfinished: 'Sin terminar',
  },
  stoppedAt: 'Interrumpido con %{score}',
  undoLastPoint: 'Deshacer el último punto',
  resume: 'Reanudar',
  editPlayers: 'Jugadores',
  story: 'Historia',
  tally: '%{won} de %{total}',
  tiebreak: 'Tie-break',
  setName: {
    padel: 'Set %{number}',
    pickleball: 'Juego %{number}',
  },
  pointsWon: {
    padel: 'Puntos ganados',
    pickleball: 'Jugadas ganadas',
  },
  rallyCount: {
    padel: {
      one: '1 punto',
      other: '%{count} puntos',
    },
    pickleball: {
      one: '1 jugada',
      other: '%{count} jugadas',
    },
  },
  rally: {
    winner: {
      A: 'Para nosotros',
      B: 'Para los rivales',
    },
    breakPoint: 'Bola de break',
    decidingPoint: 'Punto decisivo',
    previous: 'Punto anterior',
    next: 'Punto siguiente',
  },
  momentum: {
    title: 'Dinámica',
    bestRun: 'Mejor racha: %{run}',
    hint: 'Toca el gráfico para ver el marcador',
    summary:
      'Dinámica en puntos ganados. Mayor ventaja: %{lead}. Mayor desventaja: %{deficit}.',
  },
  statistics: {
    title: 'Estadísticas',
    serve: 'Ganados al saque',
    return: 'Ganados al resto',
    serviceGames: 'Juegos al saque',
    breakPoints: 'Bolas de break',
    decidingPoints: 'Puntos decisivos',
    tiebreakPoints: 'Puntos de tie-break',
    sideOuts: 'Side-outs a cero',
    sideOutsHint:
      'Side-outs a cero: turnos de saque del otro equipo que terminaron sin punto.',
    bestRun: 'Mejor racha',
    comparison: '%{label}: nosotros %{teamA}, rivales %{teamB}',
  },
  servers: {
    title: 'Por sacador',
  },
  longest: {
    title: 'Puntos más largos',
    atScore: 'Con %{score}',
    seconds: '%{seconds} s',
    method: {
      shots: 'Estimados a partir de tus propios golpes, según tu reloj.',
      taps: 'Tiempo entre toques, así que incluye preparar el saque. No cuenta las pausas entre juegos.',
    },
  },
  heartRate: {
    title: 'Pulso',
    detail: 'Media %{average} · pico %{max} ppm',
    bpm: '%{value} ppm',
    hint: 'Círculo lleno: punto ganado. Hueco: perdido',
    summary: 'Pulso de %{min} a %{max} ppm. Puntos marcados: %{marked}.',
  },
  shots: {
    title: 'Tus golpes',
    count: {
      one: '1 golpe',
      other: '%{count} golpes',
    },
    forehand: 'Derechas',
    backhand: 'Reveses',
    volley: 'Voleas',
    smash: 'Remates',
  },
  workout: {
    topSmash: 'Mejor remate (estimado)',
    calories: 'Calorías',
    kilocalories: '%{value} kcal',
    steps: 'Pasos',
    distance: 'Distancia',
  },
  share: {
    title: 'Compartir el partido',
    text: 'Enviar el resultado',
    textHint: 'Como texto, en cualquier app',
    crew: 'Publicar en un grupo',
    crewHint: 'Como tarjeta del partido',
  },
  noAnalysis: {
    title: 'Solo el resultado',
    entered:
      'Este partido cuenta en tu balance y tu evolución. Anota el próximo en directo para ver estadísticas, dinámica y el consejo del entrenador.',
    noRallies: 'No se anotó ningún punto, así que no hay nada que analizar.',
  },
  locked: {
    title: 'Descubre cómo se decidió',
    message:
      'Tu último partido siempre es gratis. Pro guarda las estadísticas, la dinámica y el consejo de todos.',
  },
  notFound: {
    title: 'Este partido ya no está',
    message: 'Se eliminó aquí o en otro de tus dispositivos.',
  },
  addResult: {
    saved: 'Resultado guardado',
    checkScore: 'Revisa el resultado final.',
    save: 'Guardar resultado',
    score: 'Resultado final',
    ifPlayed: 'Si se jugó',
    optional: 'Opcional',
    tiebreakOf: 'Tie-break del %{set}',
    field: '%{set}: %{team}',
    error: {
      invalidNumber:
        'Escribe el tanteo de los dos equipos con números enteros.',
      impossibleSet:
        'Un set no puede acabar %{score}. Se gana con %{games} juegos y dos de diferencia, o por %{longGames}–%{shortGames} o %{longGames}–%{games}.',
      impossibleSuperTiebreak:
        'Un súper tie-break no puede acabar %{score}. Termina en 10 o, después, con la primera diferencia de dos.',
      superTiebreakOff:
        '%{score} parece un súper tie-break. Activa «%{rule}» en las reglas.',
      impossibleGame:
        'Un juego no puede acabar %{score}. Termina en %{points} o, después, con la primera diferencia de dos.',
      impossibleTiebreak:
        'Quien gana el set gana su tie-break: en 7 o, después, con la primera diferencia de dos.',
      setAfterMatchEnd:
        'El partido ya estaba decidido. Borra este tanteo o revisa los anteriores.',
      noWinner:
        'Nadie ha ganado aún al mejor de tres. Añade el tanteo que falta o cambia la duración en las reglas.',
    },
    discard: {
      title: '¿Descartar este resultado?',
      message: 'El tanteo que has escrito no se ha guardado.',
      confirm: 'Descartar',
    },
    day: {
      title: 'Día del partido',
      previousMonth: 'Mes anterior',
      nextMonth: 'Mes siguiente',
    },
  },
};
