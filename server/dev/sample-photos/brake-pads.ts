import { getPseudoRandom, repeatElement } from './svg.js';

const NEW_LINING_THICKNESS = 46;
const PLATE_THICKNESS = 20;
const PLATE_PATH = `M-190-90H-70Q-48-90-48-116V-160A48 48 0 0 1 48-160V-116Q48-90 70-90H190
  Q235-90 238-45L244 90Q245 138 196 132Q0 104-196 132Q-245 138-244 90L-238-45Q-235-90-190-90Z
  M0-184A24 24 0 0 0 0-136A24 24 0 0 0 0-184Z`;
const LINING_PATH = `M-172-52Q0-72 172-52Q202-48 204-20L208 76Q208 102 180 98Q0 72-180 98
  Q-208 102-208 76L-204-20Q-202-48-172-52Z`;

/** Stacks copies of a shape upwards, which draws its side wall. */
function drawExtrusion(path: string, thickness: number, fill: string): string {
  return repeatElement(
    Math.ceil(thickness / 2),
    (index) =>
      `<path d="${path}" transform="translate(0 ${-index * 2})" fill="${fill}" fill-rule="evenodd"/>`,
  );
}

function drawGrain(seed: number): string {
  const x = getPseudoRandom(seed) * 416 - 208;
  const y = getPseudoRandom(seed + 0.3) * 170 - 70;
  const radius = 0.8 + getPseudoRandom(seed + 0.6) * 2;
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${seed % 3 ? '#8d8a84' : '#d9a766'}" opacity=".6"/>`;
}

function drawScoreMark(index: number, wear: number): string {
  const y = -40 + index * 11 + getPseudoRandom(index) * 8;
  return `<path d="M-215 ${y}Q0 ${y - 40} 215 ${y}" fill="none" stroke="${index % 2 ? '#cfcac0' : '#111'}"
    stroke-width="${1 + getPseudoRandom(index + 0.5) * 3}" opacity="${wear * 0.5}"/>`;
}

function drawPad(wear: number): string {
  const liningThickness = 2 + NEW_LINING_THICKNESS * (1 - wear);
  return `<ellipse cx="14" cy="60" rx="330" ry="170" fill="url(#shadow)"/>
    ${drawExtrusion(PLATE_PATH, PLATE_THICKNESS, '#55301a')}
    <g transform="translate(0 ${-PLATE_THICKNESS})">
      <path d="${PLATE_PATH}" fill="url(#copper)" fill-rule="evenodd" stroke="#f3c9a0" stroke-opacity=".5" stroke-width="2"/>
      ${drawExtrusion(LINING_PATH, liningThickness, '#1c1c1d')}
      <g transform="translate(0 ${-liningThickness})"><g clip-path="url(#lining)">
        <path d="${LINING_PATH}" fill="url(#dark-steel)"/>
        ${repeatElement(260, drawGrain)}
        <ellipse cx="120" cy="40" rx="190" ry="110" fill="url(#bare-metal)" opacity="${Math.max(0, wear * 4 - 2.8)}"/>
        ${repeatElement(13, (index) => drawScoreMark(index, wear))}
      </g></g>
    </g>`;
}

export function drawBrakePads(wear: number): string {
  return `<linearGradient id="copper" x2=".5" y2="1">
      <stop stop-color="#e8b184"/><stop offset=".5" stop-color="#bb7644"/><stop offset="1" stop-color="#8a4d27"/>
    </linearGradient>
    <radialGradient id="bare-metal">
      <stop offset=".45" stop-color="#dcb592"/><stop offset="1" stop-color="#dcb592" stop-opacity="0"/>
    </radialGradient>
    <clipPath id="lining"><path d="${LINING_PATH}"/></clipPath>
    <g transform="translate(262 10) rotate(9) scale(1.02)">${drawPad(wear * 0.92)}</g>
    <g transform="translate(-252 74) rotate(-11) scale(1.08)">${drawPad(wear)}</g>`;
}
