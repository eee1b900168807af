import type {legal as english} from 'i18n/en/legal';

export const legal: typeof english = {
  privacy: {
    account: {
      title: 'Sin cuenta y sin rastreo',
      body: 'Rallycall no tiene registro, anuncios ni analítica. Tus partidos, torneos, jugadores y pistas se quedan en tus dispositivos, y todo el análisis se hace en tu teléfono.',
    },
    health: {
      title: 'Datos de salud',
      body: 'El pulso, las calorías, los pasos y la distancia se quedan en tu teléfono y en tu app de salud. Nunca se sincronizan, se publican en un grupo, se venden ni se usan para publicidad. Solo aparecen en una historia o copia de seguridad si tú los añades. Con un reloj Wear OS, el enlace de Google entre reloj y teléfono puede pasar por sus servidores.',
    },
    cloud: {
      title: 'Tu propia nube',
      body: 'La sincronización usa un espacio privado de tu iCloud o Google Drive. Guarda tus datos y las claves de tus grupos. Nosotros no podemos verlo.',
    },
    crews: {
      title: 'Qué ve el servidor de grupos',
      body: 'La app solo contacta con nuestro servidor cuando creas un grupo o te unes a uno. Las publicaciones, fotos, nombres y denuncias se cifran en tu teléfono con una clave que el servidor nunca recibe. Guarda esos datos cifrados, su tamaño, identificadores aleatorios y fechas, así que sabe qué identificador está en qué grupo y cuándo publicó. Todo se conserva hasta que se elimina el grupo; de una publicación borrada solo quedan sus identificadores y su fecha. Tu identificador aleatorio y un hash de su credencial se conservan indefinidamente. Tu dirección IP se mantiene en memoria hasta dos horas para limitar abusos y nunca se registra.',
    },
    crewLimits: {
      title: 'Límites de la privacidad de un grupo',
      body: 'Cualquiera con un enlace de invitación válido puede unirse y leer el historial. Expulsar a alguien corta su acceso al servidor, pero no cambia la clave del grupo, y conserva lo que ya vio. Abrir una invitación en el navegador supone confiar en nuestra página, que no carga nada de terceros.',
    },
    location: {
      title: 'Ubicación, fotos y segunda pantalla',
      body: 'Tu ubicación solo se consulta para situar una pista y se guarda con ella. Rallycall solo ve las fotos que eliges y les quita la ubicación antes de publicarlas en un grupo. Una segunda pantalla solo recibe los nombres y el marcador, sin cifrar, por tu red local.',
    },
    stores: {
      title: 'Compras y clasificaciones',
      body: 'Apple o Google gestionan el pago y nunca vemos tus datos. Si entras en las clasificaciones, tus totales se envían a Game Center o Play Juegos según sus condiciones de privacidad.',
    },
    deletion: {
      title: 'Borrar tus datos',
      body: 'Desde Ajustes puedes borrarlo todo, en este dispositivo o también en tu nube.',
    },
  },
  terms: {
    use: {
      title: 'Uso de Rallycall',
      body: 'Tienes licencia para usar Rallycall para anotar y organizar tus partidos, según las condiciones estándar de la tienda donde la obtuviste. Lo que registras y publicas sigue siendo tuyo.',
    },
    subscriptions: {
      title: 'Suscripciones',
      body: 'Los planes mensual y anual se cobran en tu cuenta de la tienda y se renuevan al precio indicado, salvo que canceles al menos 24 horas antes del final del periodo. La semana gratis pasa a ser un año de pago del mismo modo. Cancela o pide un reembolso desde tu cuenta de la tienda.',
    },
    expiry: {
      title: 'Cuando termina Pro',
      body: 'Conservas tus partidos y torneos, y un torneo en curso se juega hasta el final. El plan de por vida es un solo pago y no caduca. Cada compra pertenece a su tienda, así que no pasa de iPhone a Android ni al revés.',
    },
    conduct: {
      title: 'En los grupos',
      body: 'No se permiten publicaciones abusivas, de odio o ilegales. Puedes denunciar u ocultar cualquier publicación y bloquear a su autor. Quien administra el grupo revisa las denuncias y puede retirar publicaciones y miembros.',
    },
    estimates: {
      title: 'Estimaciones',
      body: 'El pulso, las calorías, los golpes y las velocidades son estimaciones deportivas, y los ejercicios son sugerencias generales. Nada de ello es consejo médico.',
    },
  },
};
