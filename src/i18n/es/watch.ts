import type {watch as english} from 'i18n/en/watch';

export const watch: typeof english = {
  start: 'En el reloj',
  banner: {
    waiting: 'Abre Rallycall en el reloj para empezar.',
    busy: 'Termina antes el otro partido del reloj.',
    scoring: 'Anotando en el reloj',
    disconnected: 'Sin reloj – último marcador',
    incompatible: 'Actualiza Rallycall en el móvil y en el reloj.',
    takeOver: 'Anotar aquí',
  },
  takeOver: {
    title: '¿Anotar en este móvil?',
    message:
      'El partido sigue desde este marcador y el reloj deja de anotarlo.',
    disconnectedMessage:
      'El reloj sigue anotando sin conexión y se pone al día al volver. Si anotas aquí, el partido sigue desde este marcador y los puntos posteriores del reloj no contarán.',
    confirm: 'Anotar en este móvil',
  },
  section: 'Reloj',
  status: {
    reachable: {
      title: 'Reloj conectado',
      hint: 'Empieza un partido en el reloj o toca «En el reloj» en Nuevo partido.',
    },
    unreachable: {
      title: 'Reloj sin conexión',
      hint: 'Abre Rallycall en el reloj. Los partidos anotados sin conexión llegarán cuando vuelva.',
    },
    notInstalled: {
      title: 'Rallycall no está en tu reloj',
      hint: 'Instálala desde la tienda de apps del reloj.',
    },
    unpaired: {
      title: 'No hay ningún reloj',
      hint: 'Enlaza un reloj para anotar desde la muñeca y registrar pulso y golpes.',
    },
    incompatible: {
      title: 'Hace falta actualizar',
      hint: 'Actualiza Rallycall en el móvil y en el reloj. Mientras, el reloj guarda sus partidos.',
    },
  },
};
