import type {paywall as english} from 'i18n/en/paywall';

export const paywall: typeof english = {
  tag: 'Rallycall Pro',
  restore: 'Restaurar',
  plans: 'Planes',
  headline: {
    general: 'Saca más de cada partido',
    largeNights: 'Trae a todo el grupo a tu torneo',
    pastMatchAnalysis: 'Repasa todos tus partidos',
    partnerStats: 'Descubre tu mejor pareja y tu bestia negra',
    weeklyReport: 'Tu entrenador, cada semana',
    trendsAndRecords: 'Mira cómo mejora tu juego',
    unbrandedStories: 'Comparte historias sin marca de agua',
    statStickers: 'Pon tus datos en tu historia',
  },
  benefit: {
    nights: 'Torneos de hasta 24 jugadores',
    analysis: 'Análisis de cada partido, tendencias y récords',
    partners: 'Tu mejor pareja y tu bestia negra',
    coach: 'Un informe semanal del entrenador',
    stories: 'Pegatinas con datos, sin marca de agua',
  },
  plan: {
    yearly: 'Anual',
    monthly: 'Mensual',
    lifetime: 'De por vida',
  },
  planHint: {
    trial: 'Primera semana gratis',
    yearly: 'Un pago al año',
    monthly: 'Cancela cuando quieras',
    lifetime: 'Un solo pago',
  },
  action: {
    trial: 'Empezar semana gratis',
    yearly: 'Suscribirme',
    monthly: 'Suscribirme',
    lifetime: 'Comprar de por vida',
  },
  terms: {
    trial: 'Después, %{price} al año. Se renueva hasta que canceles.',
    yearly: '%{price} al año. Se renueva hasta que canceles.',
    monthly: '%{price} al mes. Se renueva hasta que canceles.',
    lifetime: 'Un pago de %{price}. No se renueva.',
  },
  outcome: {
    cancelled: 'Compra cancelada. No se te ha cobrado nada.',
    pending:
      'Tu compra está pendiente de aprobación. Pro se activará en cuanto se confirme.',
    refused:
      'La tienda ha rechazado la compra. Revisa tu método de pago e inténtalo de nuevo.',
    offline:
      'No hay conexión con la tienda. Comprueba tu conexión e inténtalo de nuevo.',
    nothingToRestore:
      'Esta cuenta de la tienda no tiene ninguna compra activa de Rallycall Pro.',
  },
  unreachable: {
    title: 'No hay conexión con la tienda',
    message:
      'Comprueba tu conexión para ver los planes. Lo que ya compraste sigue desbloqueado.',
  },
  unlocked: 'Ya tienes Pro. Todo desbloqueado.',
  settings: {
    upgradeHint: 'Torneos grandes, más datos y entrenador semanal',
    manage: 'Gestionar suscripción',
    paidUntil: 'pagado hasta el %{date}',
  },
};
