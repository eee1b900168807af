import type {sync as english} from 'i18n/en/sync';

export const sync: typeof english = {
  title: 'Nube y copias',
  provider: {icloud: 'iCloud', googleDrive: 'Google Drive'},
  manage: 'Copia, exportación y borrado',
  switch: 'Sincronizar con %{provider}',
  switchHint: 'Partidos, torneos, jugadores, pistas, insignias y grupos.',
  changeAccount: 'Usar otra cuenta de Google',
  signInFailed:
    'No se ha podido iniciar sesión. Revisa la conexión y vuelve a intentarlo.',
  healthNote:
    'El pulso, las calorías, los pasos y la distancia nunca van a la nube. Un móvil nuevo los recupera de tu app de salud si puede, y una copia de seguridad puede incluirlos.',
  restore: 'Recuperar mis partidos',
  restored: {
    one: '1 partido recuperado',
    other: '%{number} partidos recuperados',
  },
  crewBackup: {
    text: 'Administras un grupo y no sincronizas. Con una copia seguirá siendo tuyo si pierdes el móvil.',
    action: 'Guardar copia',
  },
  heading: {
    synced: 'Sincronizado',
    syncing: 'Sincronizando…',
    restoring: 'Recuperando…',
    off: 'Sin sincronizar',
    paused: 'En pausa',
    update: 'Actualiza Rallycall',
  },
  message: {
    syncing: 'Consultando %{provider}. Puedes seguir jugando.',
    restoring: 'Trayendo tus partidos de %{provider}.',
    synced: '%{provider} · %{time}',
    waitingForFiles: '%{provider} aún está descargando tus partidos.',
    damagedFile:
      'Hay un archivo en %{provider} que no se puede leer. Lo demás está sincronizado y no se ha borrado nada.',
    updateRequired:
      'Otro dispositivo sincroniza con una versión más reciente. Actualiza la app para ver aquí sus cambios.',
    turnedOff:
      'Está desactivada en este dispositivo. Tus partidos siguen aquí.',
    full: '%{provider} está lleno. Libera espacio allí. Tus partidos siguen aquí.',
    offline: 'No tienes conexión. Seguirá en cuanto vuelva.',
    failed: 'La última sincronización no terminó. Tus partidos siguen aquí.',
    otherAccount:
      'Esta no es la cuenta de %{provider} con la que sincronizabas, o se ha vaciado.',
    cloudErased: 'Tus datos se borraron de %{provider} desde otro dispositivo.',
  },
  signedOut: {
    icloud:
      'Inicia sesión en iCloud y activa iCloud Drive para Rallycall. Tus partidos siguen aquí.',
    googleDrive:
      'Inicia sesión con Google para guardar tus partidos en tu Drive. También siguen aquí.',
  },
  action: {
    syncNow: 'Sincronizar ahora',
    turnOn: 'Activar sincronización',
    signIn: 'Iniciar sesión con Google',
    decide: 'Elegir qué hacer',
  },
  question: {
    otherAccount: {
      title: '¿Combinar con esta cuenta?',
      message:
        'Los partidos, jugadores y grupos de este dispositivo irán a esta cuenta de %{provider}, y lo que haya en ella vendrá aquí. No se puede deshacer: combina solo si la cuenta es tuya.',
      confirm: 'Combinar',
    },
    cloudErased: {
      title: '¿Volver a subir tus datos?',
      message:
        'Este dispositivo aún tiene tus partidos. Si los subes, volverán a %{provider} y a tus otros dispositivos. Para quitarlos también de aquí, usa Borrar todos mis datos.',
      confirm: 'Volver a subir',
    },
  },
};
