import type {PreparedPhoto} from 'features/crews';

const WIDTH = 960;
const HEIGHT = 600;

/** Draws a padel court at dusk. */
export function drawSamplePhoto(): PreparedPhoto {
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH;
  canvas.height = HEIGHT;
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The canvas has no 2d context');
  }
  const sky = context.createLinearGradient(0, 0, 0, 300);
  sky.addColorStop(0, '#2B1B5A');
  sky.addColorStop(1, '#F2894B');
  const shapes: [string | CanvasGradient, string][] = [
    [sky, 'M0 0H960V300H0Z'],
    ['#FFE29A', 'M620 290A70 70 0 0 1 760 290Z'],
    ['#14202E', 'M0 290H960V600H0Z'],
    ['#1F5FBF', 'M310 300H650L930 600H30Z'],
    ['#0B1220AA', 'M215 340H745V400H215Z'],
    ['#C0E048', 'M540 520A18 18 0 1 0 540 519Z'],
  ];
  for (const [fillStyle, path] of shapes) {
    context.fillStyle = fillStyle;
    context.fill(new Path2D(path));
  }
  context.strokeStyle = '#FFFFFF';
  context.lineWidth = 4;
  context.stroke(
    new Path2D(
      'M215 400V340H745V400M86 540H874M480 400V540M292 320H668M310 300V190H650V300',
    ),
  );
  const [, base64] = canvas.toDataURL('image/jpeg', 0.8).split(',');
  return {mimeType: 'image/jpeg', width: WIDTH, height: HEIGHT, base64};
}
