import type {history as english} from 'i18n/en/history';

export const history: typeof english = {
  title: 'Historial',
  filter: 'Mostrar',
  nights: 'Torneos',
  matchCount: {
    one: '1 partido',
    other: '%{count} partidos',
  },
  wonCount: {
    one: '1 ganado',
    other: '%{count} ganados',
  },
  thisWeek: 'Esta semana',
  addResult: 'Añadir un resultado',
  empty: {
    title: 'Aún no hay partidos',
    message:
      'Aquí aparece cada partido que anotas. ¿Jugaste sin la app? Añade el resultado.',
  },
  delete: {
    title: '¿Eliminar este partido?',
    message:
      '%{match}. También se borran sus estadísticas y no se puede deshacer.',
    confirm: 'Eliminar partido',
  },
};
