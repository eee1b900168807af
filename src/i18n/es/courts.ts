import type {courts as english} from 'i18n/en/courts';

export const courts: typeof english = {
  title: 'Mapa de pistas',
  list: 'Tus pistas',
  choices: '%{count} pistas aquí',
  pinLabel: 'Marcador: %{name}',
  clusterLabel: '%{count} pistas, entre ellas %{name}',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  showAll: 'Ver todas las pistas',
  scale: '%{distance} %{unit}',
  scaleLabel: 'Escala del mapa: %{scale}',
  pinned: 'En tu mapa',
  unpinned: 'Sin ubicación',
  noMatches: 'Aún sin partidos',
  empty: {
    title: 'Aún no hay pistas',
    message:
      'Elige una pista al preparar un partido. Se marcará en el mapa donde estés.',
  },
  noPins: {
    title: 'Aún no hay nada en el mapa',
    message:
      'Una pista se marca al elegirla para un partido, si Rallycall puede usar tu ubicación. También puedes abrir una pista y marcarla cuando estés allí.',
  },
  court: {
    title: 'Pista',
    matches: 'Partidos',
    noMatches: 'Aquí aparecerán los partidos que juegues en esta pista.',
    rename: 'Renombrar',
    name: 'Nombre de la pista',
    nameTaken: 'Ya tienes una pista que se llama %{name}.',
    pinHere: 'Estoy aquí: marcar',
    removePin: 'Quitar del mapa',
    removePinTitle: '¿Quitar del mapa?',
    removePinMessage:
      'La pista y sus partidos se conservan. Para volver a marcarla tendrás que estar allí.',
    denied:
      'Rallycall no tiene acceso a tu ubicación, así que esta pista no sale en el mapa.',
    unavailable:
      'El móvil no ha encontrado su posición. Comprueba que la ubicación está activada o sal al exterior.',
    missing: {
      title: 'Esta pista ya no está',
      message: 'Ya no figura entre tus pistas.',
    },
  },
};
