import { drawBolt, repeatElement, repeatRadially } from './svg.js';

const TOOTH_COUNTS = [42, 36, 31, 27, 23, 19, 16, 13];
const RADIUS_PER_TOOTH = 10.4;
const TOOTH_HEIGHT = 30;

/** Wear narrows each tooth and leans its tip forwards, like a shark's fin. */
function createSprocketPath(toothCount: number, wear: number): string {
  const rootRadius = toothCount * RADIUS_PER_TOOTH - TOOTH_HEIGHT / 2;
  const tipWidth = 0.24 - wear * 0.19;
  const lean = wear * 0.16;
  const getPoint = (toothPosition: number, height: number): string => {
    const angle = (2 * Math.PI * toothPosition) / toothCount;
    return `${Math.cos(angle) * (rootRadius + height)} ${Math.sin(angle) * (rootRadius + height)}`;
  };
  const teeth = repeatElement(
    toothCount,
    (
      index,
    ) => `Q${getPoint(index + 0.28, 0)} ${getPoint(index + 0.5 - tipWidth / 2 + lean, TOOTH_HEIGHT)}
      L${getPoint(index + 0.5 + tipWidth / 2 + lean, TOOTH_HEIGHT)}
      Q${getPoint(index + 0.72, 0)} ${getPoint(index + 1, 0)}`,
  );
  return `M${getPoint(0, 0)}${teeth}Z`;
}

function drawSprocket(toothCount: number, wear: number): string {
  const path = createSprocketPath(toothCount, wear);
  const holeOffset = toothCount * RADIUS_PER_TOOTH - 33;
  const hole = `<rect x="-17" y="${-holeOffset - 6}" width="34" height="12" rx="6" fill="#1b1b1c"/>`;
  return `<path d="${path}" transform="translate(7 11)" opacity=".55"/>
    <path d="${path}" fill="url(#machined-steel)" stroke="#222325" stroke-width="2.5" stroke-linejoin="round"/>
    <path d="${path}" fill="url(#rust)" opacity="${wear ** 2 * 0.8}"/>
    ${repeatRadially(Math.round(toothCount / 3), hole)}`;
}

export function drawCassette(wear: number): string {
  const sprockets = TOOTH_COUNTS.map(
    (toothCount, index) =>
      `<g transform="translate(${(7 - index) * 4} 0)">${drawSprocket(toothCount, wear)}</g>`,
  );
  return `<circle cx="50" cy="40" r="540" fill="url(#shadow)"/>
    ${sprockets.join('')}
    <circle r="98" fill="url(#dark-steel)" stroke="#111" stroke-width="4"/>
    <circle r="66" fill="#121213"/>
    ${repeatRadially(12, '<rect x="-8" y="-68" width="16" height="14" rx="2" fill="#5a5c5f"/>')}
    ${drawBolt(0, 0, 38)}`;
}
