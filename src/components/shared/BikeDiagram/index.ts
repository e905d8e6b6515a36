export { BikeDiagram } from './BikeDiagram';
export type { BikePartColors } from './bikeLayout';
