import type {story as english} from 'i18n/en/story';

export const story: typeof english = {
  title: 'Historia',
  preview: 'Vista previa de la historia: %{summary}',
  headline: {
    comeback: 'Remontada completa.',
    sweep: 'Sin ceder un set.',
    won: 'Victoria.',
    lost: 'El próximo es nuestro.',
    unfinished: 'Continuará.',
  },
  photo: {
    title: 'Foto',
    replace: 'Elegir otra foto',
    remove: 'Quitar foto',
    zoom: 'Zoom',
    hint: 'Arrastra la foto para moverla y pellizca para ampliarla.',
    failed: 'No se ha podido abrir esa foto. Prueba con otra.',
  },
  layout: {
    title: 'Diseño',
    poster: 'Póster',
    broadcast: 'Televisión',
    numerals: 'Marcador',
  },
  stickers: {
    title: 'Pegatinas',
    hint: 'Arrastra una pegatina para moverla. El pulso y las calorías solo aparecen si los añades.',
    empty:
      'Las pegatinas muestran los datos de un partido anotado en directo. Este resultado no tiene.',
  },
  stat: {
    time: 'Tiempo',
    pointsWon: 'Puntos ganados',
    bestRun: 'Mejor racha',
    serve: 'Ganados al saque',
    topSmash: 'Mejor remate',
    shots: 'Golpes',
    calories: 'Calorías',
    peakHeartRate: 'Pulso máximo',
  },
  removeWatermark: 'Quita la marca de agua con Pro',
  notFound: {
    title: 'Este partido ya no está',
    message: 'Se ha eliminado, así que no hay historia que contar.',
  },
};
