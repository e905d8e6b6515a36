import { drawBolt, getPseudoRandom, repeatElement } from './svg.js';

const BODY_PATH = `M-90-190H190Q215-190 230-168L290-70V70L230 168Q215 190 190 190H-90Q-140 190-140 140V-140Q-140-190-90-190Z
  M-86-136V-48H52V-136Z M96-136V-48H236L184-136Z M-86 136V48H52V136Z M96 136V48H236L184 136Z`;

function drawScratch(seed: number): string {
  const x = -425 + getPseudoRandom(seed) * 90;
  const y = -380 + getPseudoRandom(seed + 0.3) * 430;
  return `<path d="M${x} ${y}l${10 + getPseudoRandom(seed + 0.6) * 26}-14" stroke="#d9dbdd" stroke-width="2" opacity=".55"/>`;
}

/** A crank arm and its pedal, the sample for a part that has no drawing of its own. */
export function drawPedal(wear: number): string {
  const tractionPins = repeatElement(4, (index) =>
    [-163, 163].map((y) => drawBolt(-85 + index * 90, y, 13)).join(''),
  );
  return `<g transform="translate(80 10) rotate(-12) scale(1.15)">
    <ellipse cx="70" cy="50" rx="360" ry="290" fill="url(#shadow)" opacity=".7"/>
    <rect x="-340" y="-30" width="240" height="60" fill="url(#steel)" stroke="#191715" stroke-width="4"/>
    <rect x="-290" y="-46" width="62" height="92" rx="8" fill="url(#steel)" stroke="#191715" stroke-width="4"/>
    <rect x="-290" y="-46" width="150" height="92" rx="40" fill="url(#rust-spot)" opacity="${wear * 1.4}"/>
    <rect x="-440" y="-700" width="150" height="790" rx="70" fill="url(#dark-steel)" stroke="#111" stroke-width="5"/>
    <path d="M-412-700V10" stroke="#fff" stroke-width="8" stroke-linecap="round" opacity=".18"/>
    ${repeatElement(Math.round(60 * wear), drawScratch)}
    <path d="${BODY_PATH}" transform="translate(8 16)" fill="#141416" fill-rule="evenodd"/>
    <path d="${BODY_PATH}" fill="url(#machined-steel)" fill-rule="evenodd" stroke="#191715" stroke-width="5" stroke-linejoin="round"/>
    <path d="${BODY_PATH}" fill="url(#rust)" fill-rule="evenodd" opacity="${wear ** 2 * 0.6}"/>
    <rect x="-150" y="-27" width="446" height="54" rx="20" fill="url(#dark-steel)" stroke="#191715" stroke-width="3"/>
    ${tractionPins}
  </g>`;
}
