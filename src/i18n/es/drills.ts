import type {drills as english} from 'i18n/en/drills';

export const drills: typeof english = {
  glassServe: {
    name: 'Saque al cristal',
    setup:
      'Coge un cesto de bolas. Pon una toalla en cada cuadro de saque, a una pala del cristal lateral y justo antes de la línea.',
    step1:
      'Haz 20 saques cortados desde la derecha hacia la toalla, golpeando a la altura de la cintura o por debajo.',
    step2: 'Cuenta los que botan en el cuadro y salen bajos del cristal.',
    step3: 'Repite desde la izquierda y termina con 10 alternando lados.',
    target: '14 de 20 llegan al cristal desde cada lado.',
  },
  serveAndVolley: {
    name: 'Saque y primera volea',
    setup:
      'Tú sacas y tu compañero resta cruzado. Pon una marca a tres metros de la red en tu lado.',
    step1: 'Saca a tres cuartos de potencia y sube hacia la marca.',
    step2:
      'Haz el split-step cuando golpee tu compañero y volea profundo y cruzado.',
    step3: 'Para ahí y repite. Cambia de lado cada 10 saques.',
    target: '7 de 10 primeras voleas botan pasada la línea de saque.',
  },
  bandejaHold: {
    name: 'Mantén la red con la bandeja',
    setup:
      'Empieza en la red. Tu compañero, desde la esquina cruzada, tira globos que caen cerca de tu línea de saque.',
    step1: 'Ponte de lado enseguida y retrocede con la pala ya armada.',
    step2: 'Corta la bola a la altura de los ojos hacia la esquina, al 60 %.',
    step3:
      'Recupera la red antes del siguiente globo. Haz cuatro series de 10.',
    target: '8 de 10 botan profundas y vuelves a la red cada vez.',
  },
  returnDepth: {
    name: 'Resto profundo',
    setup:
      'Tu compañero saca y sube a la red. Tu objetivo es la zona detrás de su línea de saque.',
    step1: 'Espera un paso por detrás de tu línea con un armado corto.',
    step2:
      'Entra por debajo de la bola y tira un globo cruzado sobre el sacador.',
    step3: 'Sube cuando el globo lo supere. Haz 15 restos por lado.',
    target: '10 de 15 globos botan tras la línea de saque antes del cristal.',
  },
  sideGlassReturn: {
    name: 'Resto tras el cristal lateral',
    setup:
      'Tu compañero saca siempre hacia tu cristal lateral. Colócate a un brazo y una pala de él.',
    step1: 'Di «antes» o «después» cuando el saque cruce la red.',
    step2:
      'Golpea los saques lentos antes del cristal. A los rápidos dales espacio y golpea después.',
    step3: 'Resta bajo y cruzado. Haz tres series de 12.',
    target: '10 de 12 restos dentro, golpeados como los cantaste.',
  },
  chiquita: {
    name: 'Chiquita y a la red',
    setup:
      'Tú estás en el fondo. Tu compañero, en la red y en cruzado, te volea a ritmo medio.',
    step1:
      'Pelotea hasta recibir una bola cómoda que puedas golpear antes del cristal.',
    step2:
      'Juégala suave a los pies de tu compañero para que volee hacia arriba.',
    step3: 'Avanza tras ella y juega el punto. Haz 20 puntos.',
    target: '12 de 20 chiquitas se volean por debajo de la red.',
  },
  goldenPoints: {
    name: 'Solo puntos de oro',
    setup:
      'Jugad en cruzado a media pista. Cada juego empieza con 40–40 y un solo saque.',
    step1:
      'Quien resta elige lado. Decide tus dos primeros golpes antes del saque.',
    step2: 'Jugad el punto. Quien lo gana se lleva el juego.',
    step3: 'Cambiad el saque en cada juego y jugad sets a seis.',
    target: 'Gana un set sin fallar ningún saque ni resto.',
  },
  downTheMiddle: {
    name: 'Punto clave, al medio',
    setup:
      'Marca un pasillo de tres metros en el centro del fondo contrario. Tú estás en la red y tu compañero te tira bolas desde el fondo.',
    step1: 'Di «bola de break» antes de cada bola y respira despacio una vez.',
    step2: 'Volea cortado al pasillo. Sin ángulos ni golpes ganadores.',
    step3: 'Un fallo pone tu cuenta a cero. Alterna derecha y revés.',
    target: '10 voleas seguidas en el pasillo, dos veces.',
  },
  tiebreakFromBehind: {
    name: 'Tie-break desde 3–5',
    setup:
      'Jugad tie-breaks a siete en cruzado. Tú empiezas cada uno 3–5 abajo.',
    step1: 'Sacad en el orden normal del tie-break y cantad el marcador.',
    step2:
      'Busca el golpe ganador solo en la red y con bola por encima de la cinta.',
    step3: 'Un error no forzado cuesta dos puntos. Jugad cinco tie-breaks.',
    target: 'Gana 2 de los 5 tie-breaks.',
  },
  twentyBallRally: {
    name: 'Peloteo de veinte',
    setup: 'Los dos en el fondo, en cruzado.',
    step1:
      'Pelotead a medio ritmo, un metro sobre la red, contando en voz alta.',
    step2:
      'Tras un fallo, gírate hacia el cristal, suelta el aire y empieza de cero.',
    step3: 'Cambiad de diagonal a los cinco minutos.',
    target: 'Un peloteo de 20 en cada diagonal.',
  },
  backGlassReset: {
    name: 'Salida de pared y globo',
    setup:
      'Tú defiendes una esquina. Tu compañero, en la red, tira bolas firmes a tu cristal de fondo.',
    step1: 'Gira y acompaña la bola hacia atrás, dejándola pasar.',
    step2: 'Flexiona y golpéala por delante cuando salga del cristal.',
    step3:
      'Levanta un globo alto y recupera tu sitio. Haz cuatro series de 10.',
    target: '7 de 10 globos superan a tu compañero y botan dentro.',
  },
  twoInARow: {
    name: 'Nunca dos seguidos',
    setup:
      'Jugad puntos en cruzado a media pista. Solo suma quien gana dos seguidos.',
    step1:
      'Tras perder un punto, camina hasta el cristal y elige un plan sencillo.',
    step2:
      'Juega tus tres golpes siguientes con margen: profundos, lentos o altos.',
    step3:
      'Jugad a cinco. Anota cuántas veces ganas el punto después de perder uno.',
    target: 'Gana 6 de cada 10 puntos que siguen a uno perdido.',
  },
  deepServe: {
    name: 'Saque profundo',
    setup:
      'Coge un cubo de bolas. Pon marcas en los dos cuadros de saque, a metro y medio de la línea de fondo.',
    step1: 'Haz 20 saques desde la derecha con una parábola alta y relajada.',
    step2:
      'Quédate tras la línea de fondo después de cada uno, esperando un resto profundo.',
    step3: 'Repite desde la izquierda, buscando la esquina del revés.',
    target: '14 de 20 botan pasadas las marcas, con una falta como máximo.',
  },
  thirdShotDrop: {
    name: 'Dejada de tercer golpe',
    setup:
      'Tú estás en el fondo. Tu compañero, en la línea de la cocina y en cruzado, te tira bolas profundas.',
    step1: 'Deja que la bola baje tras el bote y sujeta la pala sin apretar.',
    step2:
      'Empuja con las piernas para que la bola alcance su punto más alto en tu lado.',
    step3:
      'Avanza dos pasos tras una buena dejada y vuelve. Haz cuatro series de 15.',
    target: '10 de 15 se tienen que jugar por debajo de la red.',
  },
  driveThenDrop: {
    name: 'Drive y dejada',
    setup:
      'Usad media pista, en paralelo. Tú estás en el fondo y tu compañero te tira bolas desde la línea de la cocina.',
    step1: 'Pega un drive bajo al cuerpo de tu compañero, al 70 %.',
    step2: 'Haz el split-step cuando bloquee y deja esa bola en la cocina.',
    step3: 'Sube tras la dejada y termina la jugada. Haz 20 jugadas.',
    target: 'Llega a la línea de la cocina en 12 de 20 jugadas.',
  },
  returnAndRun: {
    name: 'Resta y sube',
    setup:
      'Tu compañero saca. Espera un metro detrás de la línea de fondo para poder entrar a la bola.',
    step1: 'Resta alto y profundo por el centro.',
    step2: 'Sigue avanzando al golpear, hasta la línea de la cocina.',
    step3:
      'Párate allí antes de que golpee tu compañero. Haz 15 restos por lado.',
    target: '12 de 15 botan en el último tercio y llegas a tiempo a la línea.',
  },
  fourthShot: {
    name: 'Que no suban',
    setup:
      'Usad media pista. Tú estás en la línea de la cocina y tu compañero juega terceros golpes desde el fondo e intenta subir.',
    step1: 'Golpea de volea siempre que llegues a la bola.',
    step2: 'Apunta a los pies de tu compañero, esté donde esté.',
    step3: 'Sumas si la jugada acaba antes de que llegue a su línea. Jugad 20.',
    target: 'Impide que suba en 12 de 20 jugadas.',
  },
  blockVolley: {
    name: 'Bloquea el drive',
    setup:
      'Tú estás en la línea de la cocina. Tu compañero te pega drives en paralelo desde tres cuartos de pista.',
    step1: 'Lleva la pala delante del pecho, algo hacia el revés.',
    step2: 'Afloja la mano y recibe la bola sin armar el golpe.',
    step3:
      'Deja salir todo lo que llegue a la altura del hombro. Haz cuatro series de 10.',
    target: '8 de 10 bloqueos quedan bajos y en juego.',
  },
  nineAll: {
    name: 'Nueve iguales',
    setup:
      'Jugad en cruzado a media pista. Cada juego empieza 9–9 y va a 11, con dos de diferencia.',
    step1: 'Canta el marcador y elige tu objetivo antes de cada saque o resto.',
    step2: 'Quien falla un saque o un resto pierde el juego al instante.',
    step3: 'Alternad el primer saque. Jugad siete juegos.',
    target: 'Gana 4 de 7 juegos sin fallar saques ni restos.',
  },
  patientDinks: {
    name: 'Primero, diez dinks',
    setup: 'Los dos en la línea de la cocina, en cruzado.',
    step1: 'Jugad diez dinks a la cocina, contando en voz alta.',
    step2:
      'Después la jugada es libre, pero ataca solo bolas por encima de la red.',
    step3:
      'Un error en los diez primeros cuesta dos puntos. Jugad a 11 en cada diagonal.',
    target: 'Llega a diez dinks en 8 de 10 jugadas.',
  },
  sevenEleven: {
    name: 'Siete-once',
    setup:
      'Usad media pista. Tú empiezas en la línea de la cocina y tu compañero en el fondo. Cada jugada suma.',
    step1: 'Pon en juego una bola profunda y disputad la jugada.',
    step2:
      'Quien está en la cocina necesita 11 puntos; quien está en el fondo, solo 7.',
    step3: 'Cambiad de papel tras cada juego. Jugad cuatro.',
    target: 'Gana tus dos juegos desde la línea de la cocina.',
  },
  transitionReset: {
    name: 'Reset desde media pista',
    setup:
      'Colócate entre el fondo y la cocina. Tu compañero te pega con fuerza a los pies desde su línea de la cocina.',
    step1:
      'Flexiona con las piernas abiertas y la pala delante, a la altura de las rodillas.',
    step2:
      'No te muevas al impactar y deja que la velocidad de la bola la lleve al otro lado.',
    step3:
      'Tras un fallo, suelta el aire antes de la siguiente bola. Haz cuatro series de 12.',
    target: '8 de 12 resets botan en la cocina.',
  },
  dropLadder: {
    name: 'Escalera de dejadas',
    setup:
      'Los dos empezáis en la línea de la cocina, en paralelo. Tu compañero se queda ahí.',
    step1: 'Mete dos bolas suaves en la cocina y da un paso largo atrás.',
    step2: 'Sigue hasta el fondo y después vuelve a subir igual.',
    step3: 'Tras un fallo, quédate donde estás y mete las dos siguientes.',
    target: 'Baja y sube dos veces sin fallar dos seguidas.',
  },
  stopTheRun: {
    name: 'Corta la racha',
    setup:
      'Jugad en cruzado a media pista, a 15. Cada jugada suma, y la segunda seguida vale doble.',
    step1:
      'Tras perder una jugada, colócate tras la línea de fondo y respira despacio una vez.',
    step2:
      'Empieza la siguiente con una bola profunda y otra suave. No aceleres pronto.',
    step3: 'Anota cuántas veces ganas la jugada después de perder una.',
    target: 'Gana 6 de cada 10 jugadas que siguen a una perdida.',
  },
};
