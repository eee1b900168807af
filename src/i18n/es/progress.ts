import type {progress as english} from 'i18n/en/progress';

export const progress: typeof english = {
  title: 'Progreso',
  switchSport: '%{sport}. Cambiar de deporte',
  sections: {
    label: 'Mostrar',
    trends: 'Evolución',
    week: 'Semana',
    leaderboards: 'Rankings',
  },
  empty: {
    title: {
      padel: 'Aún no hay partidos de pádel',
      pickleball: 'Aún no hay partidos de pickleball',
    },
    message: 'Tu evolución y tus récords empiezan con tu primer partido.',
  },
  trend: {
    heading: '%{metric} · %{weeks} semanas',
    winRate: 'Victorias',
    metricLabel: 'Estadística',
    metric: {
      matches: 'Victorias',
      points: 'Total',
      serve: 'Saque',
      return: 'Resto',
    },
    change: '%{change} desde el %{date}',
    sample: '%{tally} en las %{weeks} semanas desde el %{date}',
    summary: '%{metric} por semana: %{values}',
    tooFewTitle: 'Aún faltan datos',
    tooFewMatches:
      'La línea empieza cuando terminas %{minimum} partidos en %{weeks} semanas.',
    tooFewRallies:
      'La línea empieza cuando anotas en directo %{minimum} de estos puntos en %{weeks} semanas.',
  },
  records: {
    title: 'Récords personales',
    winCount: {
      one: '1 victoria',
      other: '%{count} victorias',
    },
    longestStreak: 'Racha más larga',
    longestMatch: 'Partido más largo',
    bestPointWinRate: 'Mejor % de puntos',
    comebacks: 'Remontadas',
  },
  week: {
    previous: 'Semana anterior',
    next: 'Semana siguiente',
    range: '%{start} – %{end}',
    record: 'Balance %{won}–%{lost}',
    onCourt: '%{duration} en pista',
    was: 'antes %{percent}',
    weekBefore: 'La semana anterior',
    empty: 'Sin partidos',
    emptyHint: 'Juega o añade un partido y verás aquí el informe.',
    drillReview: '¿Funcionó el ejercicio?',
    verdict: {
      improved: '%{focus}: mejor que la semana anterior.',
      unchanged: '%{focus}: igual que la semana anterior.',
      declined: '%{focus}: todavía no.',
      tooFew: '%{focus}: aún es pronto para saberlo.',
    },
    verdictDetail:
      'Ganaste el %{percent} (%{tally}), frente al %{previousPercent} (%{previousTally}).',
    tooFewDetail:
      'El entrenador necesita %{minimum} de estos puntos en la semana. Tiene %{played}.',
    nextDrill: 'Lo próximo que trabajar',
    nextDrillDetail: 'Lo más mejorable del último partido de la semana.',
  },
  locked: {
    trends: {
      title: 'Mira cómo mejora tu juego',
      message:
        'Pro muestra tus victorias, tu saque y tu resto semana a semana, y guarda tus récords.',
    },
    week: {
      title: 'Tu semana, según el entrenador',
      message:
        'Pro compara cada semana con la anterior y te dice si el ejercicio funcionó.',
    },
  },
};
