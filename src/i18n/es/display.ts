import type {display as english} from 'i18n/en/display';

export const display: typeof english = {
  title: 'Pantalla de pista',
  teamLabel: '%{team}. Marcador: %{points}',
  setsLabel: 'Juegos: %{counts}',
  serving: 'Al saque',
  swapSides: 'Intercambiar lados',
  sunlightOn: 'Activar el modo sol',
  sunlightOff: 'Desactivar el modo sol',
  summary: 'Resumen del partido',
  final: 'Resultado final',
  unfinished: 'Sin terminar',
  watchDisconnected: 'Reloj desconectado – último marcador',
  phoneDisconnected: 'Móvil desconectado – último marcador',
  open: {
    title: 'Marcador grande aquí',
    hint: 'Sigue a tu reloj o a tus toques',
  },
  noMatch: {
    title: 'No hay partido en pista',
    message:
      'Empieza uno aquí o en el reloj y el marcador llenará la pantalla.',
    start: 'Nuevo partido',
  },
  pair: {
    title: 'Enviar a otra pantalla',
    header: 'Segunda pantalla',
    hint: 'Una tablet u otro móvil, por wifi',
    heading: 'El marcador, a pie de pista',
    steps: {
      network:
        'Conecta los dos dispositivos a la misma wifi o punto de acceso.',
      open: 'En el otro, abre los ajustes de Rallycall y toca «Usar como segunda pantalla».',
      scan: 'Escanea su código QR con la cámara de este móvil.',
    },
    codeLabel: 'O escribe su código',
    codeError: {
      length: 'El código tiene 16 letras y números.',
      mistyped: 'Hay una errata en el código. Compáralo con la otra pantalla.',
      notLocal: 'Ese código no es de una pantalla de tu wifi.',
    },
    privacy:
      'Solo se envían los nombres y el marcador, directamente al otro dispositivo.',
    connect: 'Conectar',
    disconnect: 'Desconectar',
    again: 'Volver a enlazar',
  },
  status: {
    connecting: {
      title: 'Conectando',
      message:
        'Si el móvil pide buscar dispositivos en tu red local, permítelo.',
    },
    connected: {
      title: 'Pantalla conectada',
      message:
        'Sigue cada punto. Deja Rallycall abierta en este móvil mientras juegas.',
    },
    unreachable: {
      title: 'La pantalla no responde',
      message:
        'Seguimos intentándolo. Comprueba que Rallycall está abierta en ella y puede usar la red local. La wifi de los clubes suele aislar los dispositivos: prueba con el punto de acceso del móvil.',
    },
    expired: {
      title: 'La pantalla ya no está',
      message:
        'Lleva mucho sin responder. Escanea su código para volver a conectar.',
    },
    token: {
      title: 'Ese código ha caducado',
      message:
        'La otra pantalla tiene uno nuevo. Escanéalo para volver a conectar.',
    },
    version: {
      title: 'Actualiza Rallycall',
      message:
        'Los dispositivos tienen versiones distintas. Actualiza los dos y vuelve a enlazar.',
    },
    replaced: {
      title: 'Otro móvil tomó el relevo',
      message: 'La pantalla muestra ahora el marcador de otra persona.',
    },
  },
  receive: {
    title: 'Usar como segunda pantalla',
    hint: 'Muestra el marcador de otro móvil',
    scanTitle: 'Escanéalo con el móvil que anota',
    scanMessage:
      'Usa su cámara. Los dos necesitan la misma wifi o punto de acceso.',
    qrLabel: 'Código QR para enlazar',
    codeLabel: 'O escribe este código en sus ajustes de Rallycall',
    showCode: 'Mostrar el código para enlazar',
    connected: {
      title: 'Todo listo para el saque',
      message:
        'El móvil está conectado. El marcador aparecerá al empezar su partido.',
    },
    noNetwork: {
      title: 'Conéctate a una wifi',
      message: 'Usa la misma que el móvil que anota, o su punto de acceso.',
    },
    failed: {
      title: 'Esta pantalla no es accesible',
      message: 'Comprueba que Rallycall puede usar tu red local.',
    },
  },
};
