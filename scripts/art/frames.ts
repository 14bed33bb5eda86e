import type { STARTER_PRICES } from '../../server/features/shop/starterCatalogue';
import {
  arrangeInCircle,
  defineGradient,
  drawStar,
  getPartyColor,
  GOLD,
  INK,
  PARTY_COLORS,
  repeatShape,
} from './svg';

const RING_RADIUS = 90;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function drawRing(color: string, attributes = ''): string {
  return `<circle r="${RING_RADIUS}" fill="none" stroke="${color}" stroke-width="18"
    stroke-linecap="butt" ${attributes}/>`;
}

function drawGradientRing(...colors: string[]): string {
  return defineGradient('ring', colors) + drawRing('url(#ring)');
}

function drawStripedRing(colors: string[], stripeCount: number): string {
  return repeatShape(stripeCount, (index) =>
    drawRing(
      colors[index % colors.length] ?? INK,
      `stroke-dasharray="${RING_LENGTH / stripeCount + 0.5} ${RING_LENGTH}"
       transform="rotate(${(360 * index) / stripeCount - 90})"`,
    ),
  );
}

function decorateRing(count: number, drawShape: (index: number) => string): string {
  return arrangeInCircle(count, RING_RADIUS, drawShape);
}

export const FRAMES: Record<keyof typeof STARTER_PRICES.frame, string> = {
  Mint: drawRing('#3FDDB4'),
  Bubblegum:
    drawRing('#FF7DB0') +
    decorateRing(18, (index) => `<circle r="${index % 2 ? 2.5 : 5}" fill="#FFE3EF"/>`),
  Lagoon: drawGradientRing('#5CF2B8', '#1E90FF'),
  Sunrise: drawGradientRing('#FFC53D', '#FF4F7B'),
  Candy: drawStripedRing(['#FF3D5A', '#FFC9D2'], 28),
  Sprout:
    drawRing('#17845A') +
    decorateRing(16, () => '<path d="M-13 2Q-2 -13 13 -2Q2 13 -13 2Z" fill="#A6F07A"/>'),
  Pixel:
    drawRing('#2B2266') +
    decorateRing(
      30,
      (index) =>
        `<rect x="-5" y="${index % 2 ? -8 : -2}" width="10" height="10" fill="${getPartyColor(index)}"/>`,
    ),
  Nova:
    drawGradientRing('#3FE0FF', '#8B5CFF', '#FF5CD0') +
    decorateRing(7, () => drawStar(9, 'fill="#fff"', 4, 0.3)),
  Orbit:
    drawRing('#23307A') +
    decorateRing(25, () => '<circle r="1.4" fill="#fff"/>') +
    decorateRing(
      5,
      (index) => `<circle r="8" fill="${getPartyColor(index)}"/>
        <ellipse rx="13" ry="3.5" fill="none" stroke="#fff" stroke-width="1.6" transform="rotate(-18)"/>`,
    ),
  'Finish line': drawStripedRing([GOLD, '#332A70'], 24),
  Rainbow: drawStripedRing(PARTY_COLORS, 12),
  'Gold star':
    drawGradientRing('#FFD95C', '#D98A00', '#FFD95C') +
    decorateRing(12, () => drawStar(8.5, 'fill="#FFFBEA"')),
};
