import { drawBolt, getPseudoRandom, repeatElement, repeatRadially } from './svg.js';

const TREAD_RADIUS = 1100;
const NEW_KNOB_HEIGHT = 34;

function drawRing(radius: number, width: number, stroke: string, opacity = 1): string {
  return `<circle r="${radius}" fill="none" stroke="${stroke}" stroke-width="${width}" opacity="${opacity}"/>`;
}

function drawKnobs(wear: number): string {
  const top = -TREAD_RADIUS - NEW_KNOB_HEIGHT * (1 - wear);
  return `<path d="M-34 ${12 - TREAD_RADIUS}L-27 ${top}H27L34 ${12 - TREAD_RADIUS}Z" fill="#2d2e31"
      stroke="#55575c" stroke-width="2" stroke-linejoin="round"/>
    <g transform="translate(0 ${-TREAD_RADIUS})" opacity="${1 - wear * 0.8}" stroke-linejoin="round">
      <path d="M-28 24H30L42 66H-14Z M22 84H74L64 122H14Z" transform="translate(3 7)" fill="#0b0b0c" stroke="#0b0b0c" stroke-width="8"/>
      <path d="M-28 24H30L42 66H-14Z M22 84H74L64 122H14Z" fill="#45474b" stroke="#505257" stroke-width="6"/>
    </g>`;
}

function drawCrack(seed: number): string {
  const angle = getPseudoRandom(seed) * 76 - 38;
  const y = 140 - TREAD_RADIUS + getPseudoRandom(seed + 0.3) * 110;
  return `<path d="M0 ${y}l12 3 9-4 ${8 + getPseudoRandom(seed + 0.6) * 26} 3" transform="rotate(${angle})"
    fill="none" stroke="#2b1c0e" stroke-width="2" opacity=".75"/>`;
}

function drawSpoke(): string {
  return `<path d="M0-740 40 0" stroke="#aeb2b6" stroke-width="8"/>
    <rect x="-9" y="-756" width="18" height="52" rx="5" fill="url(#steel)"/>`;
}

export function drawTire(wear: number): string {
  return `<g transform="translate(90 900) rotate(-4)">
    ${repeatRadially(28, drawSpoke())}
    ${drawRing(790, 84, '#1a1b1e')}${drawRing(756, 5, '#74787e')}${drawRing(812, 22, '#34363b')}
    ${drawRing(900, 140, '#a87c4c')}${drawRing(935, 60, '#bd9160', 0.7)}${drawRing(846, 32, '#6f4e2c', 0.7)}
    ${drawRing(890, 15, '#eceae4', 1 - wear * 0.5)}${drawRing(832, 6, '#0c0c0d')}
    ${repeatElement(Math.round(110 * wear ** 3), drawCrack)}
    ${drawRing(1032, 136, '#242528')}${drawRing(1070, 50, '#35373b', 0.8)}
    ${drawRing(1084, 26, '#b9a27c', Math.max(0, wear * 3 - 2.2))}
    ${repeatRadially(72, drawKnobs(wear))}
    ${drawBolt(0, -790, 12)}
  </g>`;
}
