import type {health as english} from 'i18n/en/health';

export const health: typeof english = {
  store: {appleHealth: 'Salud', healthConnect: 'Health Connect'},
  permissionPath: {
    appleHealth: 'Perfil › Apps › Rallycall',
    healthConnect: 'Permisos de aplicaciones › Rallycall',
  },
  problem: {
    notRequested: 'Sin entreno: salud sin conectar',
    denied: 'Sin entreno: acceso a salud desactivado',
    updateRequired: 'Sin entreno: falta una actualización',
    unavailable: 'Sin entreno: no hay app de salud',
    failed: 'Sin entreno: no se pudo guardar',
    watchPending: 'Aún sin entreno: esperando al reloj',
    watchDenied: 'Sin entreno: el reloj no tiene permiso',
    watchFailed: 'Sin entreno: el reloj lo perdió',
  },
  advice: {
    notRequested: 'Da acceso a %{store} y se añadirá este partido.',
    denied: 'Para añadirlo, da permiso en %{store}: %{path}.',
    updateRequired: 'Instala o actualiza %{store} y se añadirá este partido.',
    unavailable:
      'Este dispositivo no admite %{store}. El partido está a salvo.',
    failed: '%{store} no lo aceptó. El partido está a salvo.',
    watchPending: 'Abre Rallycall en el reloj, cerca del móvil.',
    watchDenied: 'Para el próximo partido, da permiso en %{store}: %{path}.',
    watchFailed:
      'Puede pasar si otra app inicia un entreno durante el partido.',
  },
  action: {allow: 'Permitir', open: 'Abrir', update: 'Actualizar'},
  restore:
    'Da acceso a %{store} para recuperar el pulso y las calorías de este partido.',
  openFailed: 'No se pudo abrir tu app de salud. Inténtalo de nuevo.',
  settings: {
    title: 'Entrenos y golpes',
    access: {
      granted: 'Activado. Cada partido que anotas se guarda como entreno.',
      notRequested: 'Conéctala para guardar tus partidos como entrenos.',
      denied: 'Desactivado. Da permiso a Rallycall para guardar entrenos.',
      updateRequired: 'Instálala o actualízala para guardar tus entrenos.',
      unavailable: 'No disponible en este dispositivo.',
    },
    watchArm: 'Brazo del reloj',
    arm: {left: 'Izquierdo', right: 'Derecho'},
    racketArm: 'Es el brazo de la pala',
    racketArmHint:
      'Los golpes y la velocidad del remate solo se miden en el brazo de la pala.',
  },
};
