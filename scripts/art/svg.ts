export const INK = '#1B1538';
export const GOLD = '#FFC53D';
export const PARTY_COLORS = ['#FF5C8A', '#FFC53D', '#2ED3A7', '#38A8FF', '#9B6BFF', '#FF8A3D'];

export function wrapSvg(size: number, content: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
      viewBox="-100 -100 200 200" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`,
  );
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Places `count` shapes evenly on a circle around the origin. */
export function arrangeInCircle(
  count: number,
  radius: number,
  drawShape: (index: number) => string,
): string {
  return repeatShape(
    count,
    (index) =>
      `<g transform="rotate(${(360 * index) / count}) translate(0 ${-radius})">${drawShape(index)}</g>`,
  );
}

export function getPartyColor(index: number): string {
  return PARTY_COLORS[index % PARTY_COLORS.length] ?? GOLD;
}

export function defineGradient(id: string, colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="1" y2="1">${stops.join('')}</linearGradient>`;
}

export function drawStar(
  radius: number,
  attributes: string,
  pointCount = 5,
  innerRatio = 0.5,
): string {
  const vertices = repeatShape(pointCount * 2, (index) => {
    const distance = index % 2 === 0 ? radius : radius * innerRatio;
    const angle = (Math.PI * index) / pointCount;
    return `${distance * Math.sin(angle)},${-distance * Math.cos(angle)} `;
  });
  return `<polygon points="${vertices}" ${attributes}/>`;
}

/** Upnod's mark: a chevron above a smile. */
export function drawMark(color: string, chevronOffset = 0): string {
  return `<g fill="none" stroke="${color}" stroke-width="17">
    <path d="M-27 -14 0 -39 27 -14" transform="translate(0 ${chevronOffset})"/>
    <path d="M-32 16A34.5 34.5 0 0 0 32 16"/></g>`;
}
