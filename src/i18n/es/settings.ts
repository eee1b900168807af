import type {settings as english} from 'i18n/en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  you: 'Tú',
  addName: 'Añade tu nombre',
  nameHint: 'Aparece en marcadores e historias',
  scoring: 'Durante el partido',
  spokenScore: 'Marcador por voz',
  spokenScoreHint: 'Canta el marcador tras cada punto.',
  haptics: 'Vibración',
  hapticsHint: 'Un toque por punto, dos por juego y tres por set.',
  sunlight: 'Modo sol',
  sunlightHint: 'Números negros sobre blanco, para pistas exteriores.',
  units: {
    label: 'Unidades',
    metric: 'km/h · km',
    imperial: 'mph · mi',
  },
  language: {
    label: 'Idioma',
    device: 'Automático',
    en: 'English',
    es: 'Español',
  },
  about: 'Información',
  privacy: 'Privacidad',
  terms: 'Condiciones de uso',
};
