import sharp from 'sharp';
import type { Component } from '../../src/modules/scans/scans.schemas.js';
import { drawBrakePads } from './brake-pads.js';
import { drawCassette } from './cassette.js';
import { drawChain } from './chain.js';
import { drawPedal } from './pedal.js';
import { drawRotor } from './rotor.js';
import { drawScene, type PartDrawing } from './svg.js';
import { drawTire } from './tire.js';

const JPEG_QUALITY = 88;

const DRAWINGS: Record<Component, PartDrawing> = {
  chain: drawChain,
  brake_pads: drawBrakePads,
  tire_front: drawTire,
  tire_rear: drawTire,
  rotor_front: drawRotor,
  rotor_rear: drawRotor,
  cassette: drawCassette,
  drivetrain: drawCassette,
  brakes: drawRotor,
  motor: drawPedal,
  other: drawPedal,
};

/** A JPEG of the component, as worn as the wearScore (0 to 100) says. */
export async function renderSamplePhoto(component: Component, wearScore: number): Promise<Buffer> {
  const svg = drawScene(DRAWINGS[component](wearScore / 100));
  return sharp(Buffer.from(svg)).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}
