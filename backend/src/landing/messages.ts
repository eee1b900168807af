const en = {
  title: 'Join a crew on Rallycall',
  tag: 'Crew invite',
  heading: 'Your crew is waiting',
  summary:
    'Chat, share your padel and pickleball results, and climb the crew leaderboard.',
  openApp: 'Open in Rallycall',
  copyLink: 'Copy invite link',
  copied: 'Copied. Paste it under Crews in the app.',
  copyFailed: 'Copy the link from the address bar instead.',
  installHeading: 'New to Rallycall?',
  installStep: 'Install the free app on your phone',
  returnStep: 'Open your invite link, or paste it under Crews',
  joinStep: 'Add your name and you’re in. No account needed',
  privacy:
    'Posts, photos and names are encrypted on your phone. Anyone with this link can join, so keep it in the crew.',
  damagedHeading: 'This link is incomplete',
  damagedSummary:
    'Part of it went missing on the way. Ask whoever invited you to send it again.',
  noScript:
    'Copy the link from the address bar and paste it under Crews in the app.',
};

const es: typeof en = {
  title: 'Únete a un grupo en Rallycall',
  tag: 'Invitación',
  heading: 'Tu grupo te espera',
  summary:
    'Chatea, comparte tus resultados de pádel y pickleball y sube en la clasificación del grupo.',
  openApp: 'Abrir en Rallycall',
  copyLink: 'Copiar el enlace',
  copied: 'Copiado. Pégalo en Grupos, en la app.',
  copyFailed: 'Copia el enlace desde la barra de direcciones.',
  installHeading: '¿Aún no tienes Rallycall?',
  installStep: 'Instala la app gratis en tu móvil',
  returnStep: 'Abre tu enlace de invitación o pégalo en Grupos',
  joinStep: 'Pon tu nombre y listo. No necesitas cuenta',
  privacy:
    'Los mensajes, las fotos y los nombres se cifran en tu móvil. Cualquiera con este enlace puede unirse: que no salga del grupo.',
  damagedHeading: 'Este enlace está incompleto',
  damagedSummary:
    'Se ha perdido una parte por el camino. Pide a quien te invitó que te lo envíe otra vez.',
  noScript:
    'Copia el enlace de la barra de direcciones y pégalo en Grupos, en la app.',
};

export const MESSAGES = {en, es};

export type Language = keyof typeof MESSAGES;
