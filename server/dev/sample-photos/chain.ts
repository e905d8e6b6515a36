import { getPseudoRandom, repeatElement } from './svg.js';

const PITCH = 236;
const LINK_COUNT = 4;
const PLATE_PATH = `M0-98C62-98 80-58 118-58S174-98 236-98A98 98 0 0 1 236 98
  C174 98 156 58 118 58S62 98 0 98A98 98 0 0 1 0-98Z`;

function drawPin(x: number): string {
  return `<g transform="translate(${x})">
    <circle cx="3" cy="5" r="39" opacity=".3"/>
    <circle r="36" fill="url(#steel)" stroke="#3a3733" stroke-width="3"/>
    <circle r="23" fill="url(#dark-steel)" transform="rotate(180)"/>
  </g>`;
}

function drawRustSpot(seed: number, wear: number): string {
  const x = getPseudoRandom(seed) * (PITCH + 160) - 80;
  const y = getPseudoRandom(seed + 0.3) * 170 - 75;
  const radius = 5 + getPseudoRandom(seed + 0.6) ** 3 * 46 * wear;
  return `<ellipse cx="${x}" cy="${y}" rx="${radius * 1.4}" ry="${radius}" fill="url(#rust-spot)"/>`;
}

function drawOuterLink(linkIndex: number, wear: number): string {
  const spotCount = Math.round(70 * wear ** 2);
  return `<path d="${PLATE_PATH}" transform="translate(5 9)" opacity=".45"/>
    <path d="${PLATE_PATH}" fill="url(#steel)"/>
    <g clip-path="url(#plate)">
      <path d="${PLATE_PATH}" fill="url(#rust)" opacity="${Math.max(0, wear * 1.7 - 0.3)}"/>
      ${repeatElement(spotCount, (index) => drawRustSpot(linkIndex * 100 + index, wear))}
      <path d="${PLATE_PATH}" transform="translate(2 6)" fill="none" stroke="#fff" stroke-width="5" opacity=".4"/>
    </g>
    <path d="${PLATE_PATH}" fill="none" stroke="#191715" stroke-width="5"/>
    ${drawPin(0)}${drawPin(PITCH)}`;
}

function drawInnerLink(wear: number): string {
  return `<g transform="translate(${PITCH})">
    <path d="${PLATE_PATH}" fill="url(#dark-steel)" stroke="#141312" stroke-width="5"/>
    <path d="${PLATE_PATH}" fill="url(#rust)" opacity="${wear * 0.45}"/>
  </g>`;
}

function repeatLinks(drawLink: (index: number) => string): string {
  return repeatElement(
    LINK_COUNT,
    (index) => `<g transform="translate(${(index * 2 - 3.5) * PITCH})">${drawLink(index)}</g>`,
  );
}

export function drawChain(wear: number): string {
  return `<clipPath id="plate"><path d="${PLATE_PATH}"/></clipPath>
    <g transform="rotate(-11)">
      <ellipse cy="120" rx="1300" ry="130" fill="url(#shadow)" opacity=".6"/>
      ${repeatLinks(() => drawInnerLink(wear))}
      ${repeatLinks((index) => drawOuterLink(index, wear))}
    </g>`;
}
