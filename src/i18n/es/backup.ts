import type {backup as english} from 'i18n/en/backup';

export const backup: typeof english = {
  cloud: 'Tu nube',
  files: 'Archivos',
  save: {
    title: 'Guardar una copia',
    hint: 'Un archivo con todos tus partidos, torneos, jugadores y pistas. También sirve para pasar de iPhone a Android y al revés.',
    never: 'Aún no has guardado ninguna desde aquí',
    last: 'Última copia: %{time}',
    health: 'Incluir datos de salud',
    healthHint:
      'Pulso, calorías, pasos y distancia. Quien tenga el archivo podrá leerlos.',
    crews: 'Incluir el acceso a grupos',
    crewsHint:
      'Quien tenga el archivo podrá leer tus grupos y publicar en tu nombre.',
    ownerWarning: 'Sin el acceso a grupos, esta copia no recupera tu grupo.',
    confirm: 'Guardar archivo',
    done: 'Copia guardada',
    failed:
      'No se ha guardado el archivo. Revisa el espacio libre y vuelve a intentarlo.',
    tooLarge:
      'Esta copia supera los %{megabytes} MB. Guárdala sin datos de salud.',
  },
  import: {
    title: 'Importar una copia',
    hint: 'Mira qué añade antes de cambiar nada',
    previewTitle: '¿Añadir desde esta copia?',
    savedAt: 'Guardada: %{time}',
    keeps:
      'No se borra nada de este dispositivo y los cambios más recientes se conservan.',
    count: {
      match: {one: 'partido', other: 'partidos'},
      event: {one: 'torneo', other: 'torneos'},
      player: {one: 'jugador', other: 'jugadores'},
      court: {one: 'pista', other: 'pistas'},
      crew: {one: 'grupo', other: 'grupos'},
      health: {one: 'entreno', other: 'entrenos'},
      updated: {one: 'cambio', other: 'cambios'},
    },
    confirm: 'Importar',
    done: 'Copia importada',
    failed:
      'No se ha importado nada. Revisa el espacio libre y vuelve a intentarlo.',
    pickFailed:
      'No se ha podido abrir el archivo. Descárgalo y vuelve a intentarlo.',
    nothingNew: {
      title: 'No hay nada nuevo',
      message: 'Todo lo de esta copia ya está en este dispositivo.',
    },
    refusedTitle: 'No se puede importar',
    unchanged: 'No ha cambiado nada en este dispositivo.',
    chooseAnother: 'Elegir otro archivo',
    refusal: {
      empty: 'El archivo está vacío. Descárgalo o guárdalo de nuevo.',
      foreign:
        'No es una copia de Rallycall. Busca un archivo llamado rallycall-backup con una fecha.',
      truncated:
        'La copia está incompleta o dañada. Descárgala o guárdala de nuevo.',
      damaged:
        'Parte de la copia está dañada o se ha editado. Guarda otra en el otro dispositivo.',
      newerVersion:
        'Se guardó con una versión más reciente de Rallycall. Actualiza la app e impórtala.',
      tooLarge: 'Ocupa más de %{megabytes} MB, el máximo de una copia.',
    },
  },
  csv: {
    title: 'Exportar partidos en CSV',
    hint: {
      one: '1 partido, listo para una hoja de cálculo',
      other: '%{number} partidos, listos para una hoja de cálculo',
    },
    empty: 'Termina un partido y podrás exportarlo aquí',
    done: 'Partidos exportados',
    column: {
      date: 'Fecha',
      time: 'Hora',
      sport: 'Deporte',
      playerA1: 'Nosotros 1',
      playerA2: 'Nosotros 2',
      playerB1: 'Rivales 1',
      playerB2: 'Rivales 2',
      result: 'Resultado',
      score: 'Marcador',
      minutes: 'Minutos',
      court: 'Pista',
      rules: 'Reglas',
    },
  },
  erase: {
    title: 'Borrar todos mis datos',
    hint: 'De este dispositivo, o también de tu nube',
    where: 'Borrar de',
    scope: {device: 'Solo aquí', everywhere: 'También la nube'},
    scopeHint: {
      device:
        'Aquí se desactiva la sincronización. Lo de %{provider} y tus otros dispositivos se conserva.',
      everywhere:
        'También vacía %{provider}. Tus otros dispositivos preguntarán antes de volver a subir nada.',
    },
    message:
      'Se borran todos los partidos, torneos, jugadores, pistas, insignias, grupos y ajustes. Se conservan los entrenos de tu app de salud, las publicaciones en grupos y Pro.',
    ownerWarning:
      'Administras un grupo. Cédelo o elimínalo antes, o puede quedarse sin administrador.',
    continue: 'Continuar',
    confirmTitle: '¿Borrarlo todo?',
    confirmMessage: {
      device:
        'Todos tus datos se borran de este dispositivo. No se puede deshacer.',
      everywhere:
        'Todos tus datos se borran de este dispositivo y de %{provider}. No se puede deshacer.',
    },
    confirm: 'Borrarlo todo',
    done: 'Tus datos se han borrado',
    failed: {
      device: 'No se han borrado todos tus datos. Vuelve a intentarlo.',
      everywhere:
        'No se han borrado todos tus datos. Revisa la conexión y tu sesión, y vuelve a intentarlo.',
    },
  },
};
