import type { Component, WheelPosition } from './api';

/** One physical part or sound area of a bike. Front and rear brake pads are separate parts. */
export type PartId = Exclude<Component, 'brake_pads'> | `brake_pads_${WheelPosition}`;

/** How the API identifies a part on a scan or a service record. */
export interface PartFields {
  component: Component;
  wheelPosition: WheelPosition | null;
}

export interface BikePart {
  bikeId: string;
  partId: PartId;
}
