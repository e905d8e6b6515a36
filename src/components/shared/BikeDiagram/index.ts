export { BikeDiagram } from './BikeDiagram';
export type { BikePartColors, BikePartId } from './bikeLayout';
