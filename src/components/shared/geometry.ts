export interface Point {
  x: number;
  y: number;
}

/** Angles run clockwise from the positive x axis, as in SVG. */
export function getPointOnCircle(center: Point, radius: number, angleDegrees: number): Point {
  const angleRadians = (angleDegrees * Math.PI) / 180;
  return {
    x: center.x + radius * Math.cos(angleRadians),
    y: center.y + radius * Math.sin(angleRadians),
  };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

interface RadialShape {
  center: Point;
  innerRadius: number;
  outerRadius: number;
  /** The number of teeth or spokes. */
  count: number;
}

export function createGearPath({ center, innerRadius, outerRadius, count }: RadialShape): string {
  const pitchDegrees = 360 / count;
  const points = Array.from({ length: count }, (_, index) => [
    getPointOnCircle(center, innerRadius, index * pitchDegrees),
    getPointOnCircle(center, outerRadius, (index + 0.25) * pitchDegrees),
    getPointOnCircle(center, outerRadius, (index + 0.45) * pitchDegrees),
    getPointOnCircle(center, innerRadius, (index + 0.7) * pitchDegrees),
  ]).flat();
  return `M${points.map(formatPoint).join('L')}Z`;
}

/** `twistDegrees` rotates the outer end of each spoke relative to its inner end. */
export function createSpokesPath(
  { center, innerRadius, outerRadius, count }: RadialShape,
  twistDegrees = 0,
): string {
  return Array.from({ length: count }, (_, index) => {
    const angleDegrees = (index * 360) / count;
    const start = getPointOnCircle(center, innerRadius, angleDegrees);
    const end = getPointOnCircle(center, outerRadius, angleDegrees + twistDegrees);
    return `M${formatPoint(start)}L${formatPoint(end)}`;
  }).join('');
}

/** A clockwise arc of at most 180 degrees. */
export function createArcPath(
  center: Point,
  radius: number,
  startDegrees: number,
  endDegrees: number,
): string {
  const start = getPointOnCircle(center, radius, startDegrees);
  const end = getPointOnCircle(center, radius, endDegrees);
  return `M${formatPoint(start)}A${radius} ${radius} 0 0 1 ${formatPoint(end)}`;
}
