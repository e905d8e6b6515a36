import { drawBolt, getPseudoRandom, repeatElement, repeatRadially } from './svg.js';

const OUTER_RADIUS = 410;
const INNER_RADIUS = 300;
const TRACK_WIDTH = OUTER_RADIUS - INNER_RADIUS;
const TRACK_RADIUS = INNER_RADIUS + TRACK_WIDTH / 2;

const ARM = '<path d="M-44-110Q10-240 150-280L208-240Q70-215 40-100Z"/>';
const VENT_HOLES = `<circle cy="-384" r="11"/><circle cx="22" cy="-354" r="11"/><circle cx="41" cy="-323" r="11"/>
  <circle cx="60" cy="-430" r="30"/>`;

function drawGroove(index: number, wear: number): string {
  return `<circle r="${INNER_RADIUS + 6 + getPseudoRandom(index) * (TRACK_WIDTH - 12)}" fill="none"
    stroke="${index % 3 ? '#2c2c2e' : '#fff'}" stroke-width="${0.8 + getPseudoRandom(index + 0.5) * 3 * wear}"
    opacity="${0.15 + wear * 0.45}"/>`;
}

export function drawRotor(wear: number): string {
  const face = `x="${-OUTER_RADIUS}" y="${-OUTER_RADIUS}" width="${OUTER_RADIUS * 2}" height="${OUTER_RADIUS * 2}"`;
  return `<mask id="rotor">
      <circle r="${TRACK_RADIUS}" fill="none" stroke="#fff" stroke-width="${TRACK_WIDTH}"/>
      <g fill="#fff"><circle r="132"/>${repeatRadially(6, ARM)}</g>
      ${repeatRadially(24, VENT_HOLES)}
    </mask>
    ${repeatRadially(16, '<path d="M50 0 190-900" stroke="#15161a" stroke-width="9" opacity=".55"/>')}
    <g transform="translate(9 15)"><rect ${face} mask="url(#rotor)" opacity=".5"/></g>
    <g mask="url(#rotor)">
      <rect ${face} fill="url(#machined-steel)"/>
      <circle r="${INNER_RADIUS}" fill="#20232a" opacity=".25"/>
      <g fill="none" opacity="${wear ** 2 * 0.75}">
        <circle r="${TRACK_RADIUS}" stroke="#a9722f" stroke-width="${TRACK_WIDTH}" opacity=".7"/>
        <circle r="${TRACK_RADIUS}" stroke="#4c4a8c" stroke-width="${TRACK_WIDTH / 2}" opacity=".8"/>
      </g>
      ${repeatElement(26, (index) => drawGroove(index, wear))}
    </g>
    <circle r="66" fill="url(#dark-steel)" stroke="#111" stroke-width="4"/>
    ${drawBolt(0, 0, 36)}${repeatRadially(6, drawBolt(0, -99, 22))}`;
}
