import type {common as english} from 'i18n/en/common';

export const common: typeof english = {
  appName: 'Rallycall',
  back: 'Atrás',
  goBack: 'Volver',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  save: 'Guardar',
  share: 'Compartir',
  undo: 'Deshacer',
  retry: 'Reintentar',
  loading: 'Cargando',
  openSettings: 'Abrir Ajustes',
  pro: 'Pro',
  unlockPro: 'Desbloquear con Pro',
  today: 'Hoy',
  increase: 'Aumentar: %{label}',
  decrease: 'Reducir: %{label}',
  percent: '%{value} %',
  minutes: '%{minutes} min',
  hoursAndMinutes: '%{hours} h %{minutes} min',
  speed: {
    metric: '%{value} km/h',
    imperial: '%{value} mph',
  },
  distance: {
    metric: '%{value} km',
    imperial: '%{value} mi',
  },
  estimates:
    'El pulso, las calorías, los golpes y las velocidades son estimaciones deportivas, no consejo médico.',
  nameError: {
    empty: 'Escribe un nombre.',
    tooLong: 'Usa 30 caracteres como máximo.',
  },
  saveFailed:
    'No se ha guardado. Comprueba que tienes espacio libre y vuelve a intentarlo.',
  loadFailed: {
    title: 'No se ha podido cargar',
    message: 'Tus partidos están a salvo. Inténtalo otra vez.',
  },
  crash: {
    title: 'Esa se quedó en la red',
    message:
      'Esta pantalla ha tenido un problema. Todo lo que has anotado está guardado.',
  },
  database: {
    failed: {
      title: 'No se pueden abrir tus partidos',
      message:
        'No se ha borrado nada. Libera espacio o reinicia el teléfono y vuelve a intentarlo.',
    },
    newer: {
      title: 'Actualiza Rallycall',
      message:
        'Tus partidos se guardaron con una versión más reciente. Están intactos y se abrirán en cuanto actualices.',
    },
  },
  tabs: {
    home: 'Inicio',
    history: 'Historial',
    crews: 'Grupos',
    people: 'Gente',
    progress: 'Progreso',
  },
  image: {
    saved: 'Guardada en tus fotos',
    denied:
      'Rallycall no puede añadir fotos. Permítelo en Ajustes o usa Compartir.',
    failed: 'No se ha podido crear la imagen. Inténtalo de nuevo.',
  },
  shareFailed: 'No se ha podido compartir. Inténtalo de nuevo.',
};
