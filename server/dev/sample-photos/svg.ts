const SCENE_WIDTH = 1280;
const SCENE_HEIGHT = 960;
/** Enough for a phone's screen; the seed's duration grows with the pixel count. */
const PIXELS_PER_UNIT = 0.75;

/** Returns SVG elements around the origin, the photo's centre. wear runs from 0 (new) to 1. */
export type PartDrawing = (wear: number) => string;

export function repeatElement(count: number, drawElement: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawElement(index)).join('');
}

/** Repeats an element at equal angles around the origin. */
export function repeatRadially(count: number, element: string): string {
  return repeatElement(
    count,
    (index) => `<g transform="rotate(${(360 * index) / count})">${element}</g>`,
  );
}

/** A value from 0 to 1 that looks random but depends only on the seed. */
export function getPseudoRandom(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 4.1) * 43_758.5453) % 1;
}

/** A round-headed bolt with a hex socket. */
export function drawBolt(x: number, y: number, radius: number): string {
  return `<g transform="translate(${x} ${y}) scale(${radius / 20})">
    <circle cx="2" cy="3" r="21" opacity=".4"/>
    <circle r="20" fill="url(#steel)" stroke="#1b1b1d" stroke-width="2"/>
    <path d="M10 0 5 8.7H-5L-10 0-5-8.7H5Z" fill="#1e1f22" stroke="#e4e6e8" stroke-opacity=".5"/>
  </g>`;
}

export function drawScene(part: string): string {
  const viewport = `x="${-SCENE_WIDTH / 2}" y="${-SCENE_HEIGHT / 2}" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}"
    width="${SCENE_WIDTH * PIXELS_PER_UNIT}" height="${SCENE_HEIGHT * PIXELS_PER_UNIT}">
    <defs>
      <radialGradient id="backdrop" cx=".3" cy=".18" r=".95">
        <stop stop-color="#6d7367"/><stop offset=".55" stop-color="#3a3f37"/><stop offset="1" stop-color="#191b18"/>
      </radialGradient>
      <radialGradient id="vignette" r=".75">
        <stop offset=".6" stop-opacity="0"/><stop offset="1" stop-opacity=".45"/>
      </radialGradient>
      <linearGradient id="steel" x2=".25" y2="1">
        <stop stop-color="#eef0f1"/><stop offset=".4" stop-color="#b4b7b9"/><stop offset="1" stop-color="#696d71"/>
      </linearGradient>
      <linearGradient id="dark-steel" x2=".25" y2="1">
        <stop stop-color="#6a6c6e"/><stop offset="1" stop-color="#2a2b2d"/>
      </linearGradient>
      <linearGradient id="machined-steel" x2="1" y2="1">
        <stop stop-color="#8d9195"/><stop offset=".28" stop-color="#f1f3f4"/><stop offset=".5" stop-color="#989ca0"/>
        <stop offset=".72" stop-color="#d5d8da"/><stop offset="1" stop-color="#5f6367"/>
      </linearGradient>
      <linearGradient id="rust" x2="0" y2="1">
        <stop stop-color="#a9713f" stop-opacity=".15"/><stop offset=".55" stop-color="#a05e28" stop-opacity=".8"/>
        <stop offset="1" stop-color="#843f14"/>
      </linearGradient>
      <radialGradient id="rust-spot">
        <stop stop-color="#7a3810" stop-opacity=".85"/><stop offset="1" stop-color="#a5581e" stop-opacity="0"/>
      </radialGradient>
      <radialGradient id="shadow">
        <stop offset=".55" stop-opacity=".5"/><stop offset="1" stop-opacity="0"/>
      </radialGradient>
    </defs>
    <g transform="translate(${SCENE_WIDTH / 2} ${SCENE_HEIGHT / 2})">
      <rect ${viewport} fill="url(#backdrop)"/>
      ${part}
      <rect ${viewport} fill="url(#vignette)"/>
    </g>
  </svg>`;
}
