import type {wear as english} from 'i18n/en/wear';

export const wear: typeof english = {
  start: 'Empezar',
  back: 'Volver',
  undo: 'Deshacer',
  done: 'Listo',
  ok: 'Vale',
  retry: 'Reintentar',
  incompatible: 'Actualiza las dos apps',
  waitingMatches: {
    one: '1 partido por enviar',
    other: '%{count} partidos por enviar',
  },
  options: {
    title: 'Opciones',
    hint: 'Toca para cambiar',
    firstServe: 'Primer saque',
    thirdSet: 'Tercer set',
    fullSet: 'Set completo',
    gamesPerSet: 'Juegos por set',
    players: 'Jugadores',
    noNames: 'Sin nombres',
  },
  side: {right: 'dcha.', left: 'izda.', receiverChoice: 'a elegir'},
  heartRate: 'Pulso %{bpm}',
  end: {title: '¿Terminar?', save: 'Terminar y guardar'},
  units: {minutes: 'min', bpm: 'ppm media', calories: 'kcal'},
  onPhone: 'Ya en tu móvil',
  onWatch: 'Guardado aquí',
  notice: {
    takenOver: {
      title: 'Pasa al móvil',
      message: 'Ahora el partido se anota en el móvil.',
    },
    deleted: {
      title: 'Partido borrado',
      message: 'Se ha borrado en el móvil.',
    },
    saveFailed: {
      title: 'Sin guardar',
      message: 'El último toque no cuenta. Libera espacio en el reloj.',
    },
    loadFailed: {
      title: 'No se puede abrir',
      message: 'No se han podido leer tus partidos. No se ha borrado nada.',
    },
  },
};
