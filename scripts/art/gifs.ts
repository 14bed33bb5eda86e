import type { STARTER_PRICES } from '../../server/features/shop/starterCatalogue';
import { arrangeInCircle, drawMark, drawStar, getPartyColor, GOLD, INK, repeatShape } from './svg';

/** `draw` returns one frame. `progress` runs from 0 to 1 over the loop. */
export type GifDesign = { caption: string; background: string; draw(progress: number): string };

const OUTLINE = `stroke="${INK}" stroke-width="4"`;
const HEART_PATH = 'M0 42C-70 -4 -38 -62 0 -26C38 -62 70 -4 0 42Z';

function computeWave(progress: number, cycleCount = 1): number {
  return Math.sin(2 * Math.PI * progress * cycleCount);
}

function applyTransform(transform: string, content: string): string {
  return `<g transform="${transform}">${content}</g>`;
}

function drawFace(y: number): string {
  return applyTransform(
    `translate(0 ${y})`,
    `<circle cx="-11" r="3.5" fill="${INK}"/><circle cx="11" r="3.5" fill="${INK}"/>
     <path d="M-8 9Q0 17 8 9" fill="none" ${OUTLINE}/>`,
  );
}

function drawSparkles(progress: number): string {
  return applyTransform(
    'rotate(30)',
    arrangeInCircle(6, 68, (index) =>
      drawStar(6 + 5 * computeWave(progress + index / 3), 'fill="#fff"', 4, 0.3),
    ),
  );
}

/** Scatters shapes that cross the picture vertically once per loop. */
function drawParticles(
  count: number,
  progress: number,
  drawShape: (index: number) => string,
): string {
  return repeatShape(count, (index) => {
    const x = ((index * 0.755) % 1) * 190 - 95;
    const y = ((progress + index * 0.57) % 1) * 240 - 105;
    return applyTransform(`translate(${x} ${y})`, drawShape(index));
  });
}

function drawFlame(sway: number, attributes: string): string {
  return `<path d="M${sway} -62C${12 + sway} -30 42 -18 42 14A42 38 0 0 1 -42 14C-42 -4 -34 -14 ${-27 - sway / 2} -28
    Q-22 -16 -16 -16Q${-16 + sway} -42 ${sway} -62Z" ${attributes}/>`;
}

export const GIFS: Record<keyof typeof STARTER_PRICES.gif, GifDesign> = {
  'Thank you': {
    caption: 'Thank you!',
    background: '#0E9C82',
    draw: (progress) =>
      applyTransform(
        `rotate(${progress * 45})`,
        arrangeInCircle(8, 37, () => `<ellipse rx="14" ry="20" fill="#fff" ${OUTLINE}/>`),
      ) + `<circle r="27" fill="${GOLD}" ${OUTLINE}/>${drawFace(-4)}`,
  },
  'Big heart': {
    caption: 'So kind',
    background: '#D6336C',
    draw: (progress) =>
      drawSparkles(progress) +
      applyTransform(
        `scale(${1.1 + 0.1 * computeWave(progress, 2)})`,
        `<path d="${HEART_PATH}" fill="#FFC2D6" ${OUTLINE}/>${drawFace(-4)}`,
      ),
  },
  'The nod': {
    caption: 'I see you',
    background: '#5838E6',
    draw: (progress) =>
      drawSparkles(progress) +
      applyTransform(
        `translate(0 ${6 - 6 * computeWave(progress)})`,
        drawMark('#fff', -6 - 6 * computeWave(progress)),
      ),
  },
  'Star turn': {
    caption: 'Superstar',
    background: '#2B2A8C',
    draw: (progress) =>
      drawSparkles(progress) +
      applyTransform(
        `translate(0 4) rotate(${16 * computeWave(progress)})`,
        drawStar(58, `fill="${GOLD}" ${OUTLINE}`, 5, 0.55) + drawFace(-3),
      ),
  },
  'Bright idea': {
    caption: 'Big brain',
    background: '#1971C2',
    draw: (progress) =>
      applyTransform(
        'translate(0 -6)',
        arrangeInCircle(10, 50 + 5 * computeWave(progress), (index) =>
          index >= 4 && index <= 6 ? '' : `<path d="M0 0V-11" stroke="${GOLD}" stroke-width="6"/>`,
        ),
      ) +
      `<rect x="-14" y="30" width="28" height="22" rx="7" fill="#DCD3FF" ${OUTLINE}/>
       <path d="M-15 34V27A36 36 0 1 1 15 27V34Z" fill="#FFE27A" ${OUTLINE}/>${drawFace(-9)}`,
  },
  'Nailed it': {
    caption: 'Nailed it',
    background: '#0B7285',
    draw: (progress) => {
      const distance = Math.max(0, 1 - progress * 3) * 130;
      const wobble = progress > 1 / 3 ? 12 * (1 - progress) * computeWave(progress, 6) : 0;
      return (
        repeatShape(
          4,
          (index) =>
            `<circle r="${54 - index * 14}" fill="${index % 2 ? '#FF5C6C' : '#fff'}" ${OUTLINE}/>`,
        ) +
        applyTransform(
          `rotate(${50 + wobble}) translate(0 ${-distance})`,
          `<path d="M0 0V-60" stroke="${INK}" stroke-width="6"/>
           <path d="M0 -50 -12 -62V-82L0 -70 12 -82V-62Z" fill="${GOLD}" ${OUTLINE}/>`,
        )
      );
    },
  },
  Confetti: {
    caption: 'Woo-hoo!',
    background: '#3B2390',
    draw: (progress) =>
      drawParticles(26, progress, (index) =>
        applyTransform(
          `rotate(${index * 40 + progress * 360})`,
          `<rect x="-6" y="-3" width="12" height="6" rx="2" fill="${getPartyColor(index)}"/>`,
        ),
      ) +
      applyTransform(
        `translate(0 16) rotate(${10 * computeWave(progress, 2)})`,
        `<circle r="35" fill="${GOLD}" ${OUTLINE}/>
         <path d="M-21 -28 0 -72 21 -28Q0 -20 -21 -28Z" fill="#FF5C8A" ${OUTLINE}/>${drawFace(0)}`,
      ),
  },
  Sunshine: {
    caption: 'Made my day',
    background: '#1C7ED6',
    draw: (progress) =>
      applyTransform(
        `rotate(${progress * 30})`,
        drawStar(60, `fill="#FF9F3D" ${OUTLINE}`, 12, 0.72),
      ) + `<circle r="35" fill="#FFE27A" ${OUTLINE}/>${drawFace(-4 + 2 * computeWave(progress))}`,
  },
  'Good vibes': {
    caption: 'Good vibes',
    background: '#241A5E',
    draw: (progress) =>
      repeatShape(7, (index) => {
        const height = 62 + 40 * computeWave(progress + index / 5);
        return `<rect x="${index * 22 - 74}" y="${-height / 2}" width="16" height="${height}" rx="8" fill="${getPartyColor(index)}"/>`;
      }),
  },
  'On fire': {
    caption: 'On fire',
    background: '#8F1D4B',
    draw: (progress) =>
      drawParticles(9, 1 - progress, () => `<circle r="3" fill="${GOLD}"/>`) +
      drawFlame(9 * computeWave(progress, 2), `fill="#FF7A2F" ${OUTLINE}`) +
      applyTransform(
        'translate(0 14) scale(0.64)',
        drawFlame(-9 * computeWave(progress, 2), 'fill="#FFE27A"'),
      ) +
      drawFace(18),
  },
  'Lift off': {
    caption: 'Unstoppable',
    background: '#182463',
    draw: (progress) =>
      drawParticles(16, progress, () => '<path d="M0 0V12" stroke="#8FA3FF" stroke-width="3"/>') +
      applyTransform(
        `translate(${2 * computeWave(progress, 3)} -6)`,
        `<path d="M-12 28Q0 ${88 + 12 * computeWave(progress, 4)} 12 28Z" fill="${GOLD}"/>
         <path d="M-20 0 -38 36 0 24 38 36 20 0Z" fill="#FF5C8A" ${OUTLINE}/>
         <path d="M0 -60Q36 -24 18 30H-18Q-36 -24 0 -60Z" fill="#fff" ${OUTLINE}/>
         <circle cy="-16" r="11" fill="#38A8FF" ${OUTLINE}/>`,
      ),
  },
  Champion: {
    caption: 'Champion',
    background: '#6A2FD0',
    draw: (progress) =>
      applyTransform(
        `rotate(${progress * 36})`,
        arrangeInCircle(10, 0, () => '<path d="M0 0 -28 -180H28Z" fill="#7F4BE6"/>'),
      ) +
      drawSparkles(progress) +
      applyTransform(
        `rotate(${7 * computeWave(progress)})`,
        `<path d="M-30 -36H-48Q-50 -2 -20 2M30 -36H48Q50 -2 20 2" fill="none" stroke="${GOLD}" stroke-width="8"/>
         <path d="M-7 14V36H-24V50H24V36H7V14Z" fill="#FF9F3D" ${OUTLINE}/>
         <path d="M-33 -48H33V-12A33 33 0 0 1 -33 -12Z" fill="${GOLD}" ${OUTLINE}/>${drawFace(-20)}`,
      ),
  },
};
