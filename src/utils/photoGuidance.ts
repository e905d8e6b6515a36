import type { Bike, Component } from '@/types/api';

interface PhotoGuidance {
  /** How to take the photo, shown before the camera opens. */
  hint: string;
  /** One line, shown below the camera's frame. */
  frameCaption: string;
  /** What no photo of this part can show. */
  limitation: string;
}

const GUIDANCE = {
  chain: {
    hint: 'Shoot the lower run of the chain from the side, with about six links in the frame.',
    frameCaption: 'Fill the frame with the chain, side on',
    limitation: 'A photo can’t show chain stretch.',
  },
  belt: {
    hint: 'Shoot the toothed side of the belt, where it looks most worn.',
    frameCaption: 'Fill the frame with the belt’s teeth',
    limitation: 'A photo can’t show belt tension or damage to the cords inside.',
  },
  discPads: {
    hint: 'Look along the rotor into the caliper, with the torch on, so that both pads show.',
    frameCaption: 'Aim along the rotor, both pads in view',
    limitation: 'A photo can’t show exact pad thickness or oil soaked into the pads.',
  },
  rimPads: {
    hint: 'Shoot the face of the pad that meets the rim, so that its grooves show.',
    frameCaption: 'Fill the frame with the pad’s grooves',
    limitation: 'A photo can’t show how well the brake grips. Test it at walking pace.',
  },
  tire: {
    hint: 'Find the most worn spot, and get the tread and the sidewall in one photo.',
    frameCaption: 'Show the tread and the sidewall',
    limitation: 'A photo can’t show tire pressure, damage inside or the far side.',
  },
  rotor: {
    hint: 'Shoot the whole face of the rotor, without glare. It may be hot after a ride.',
    frameCaption: 'Fit the whole rotor in the frame',
    limitation: 'A photo can’t show rotor thickness or a slight warp.',
  },
  cassette: {
    hint: 'Shoot along the axle, with the chain shifted off the cogs you use most.',
    frameCaption: 'Fill the frame with the cogs, side on',
    limitation: 'A photo can’t show moderate wear. If the chain skips under load, see a mechanic.',
  },
  other: {
    hint: 'Get close to what worries you, in good light. You can add a note afterwards.',
    frameCaption: 'Fill the frame with what worries you',
    limitation: 'A photo can’t show loose bolts, play or damage inside a part.',
  },
} satisfies Record<string, PhotoGuidance>;

export function getPhotoGuidance(component: Component, bike: Bike | undefined): PhotoGuidance {
  switch (component) {
    case 'chain':
      return bike?.driveType === 'belt' ? GUIDANCE.belt : GUIDANCE.chain;
    case 'brake_pads':
      return bike?.brakeType === 'rim' ? GUIDANCE.rimPads : GUIDANCE.discPads;
    case 'tire_front':
    case 'tire_rear':
      return GUIDANCE.tire;
    case 'rotor_front':
    case 'rotor_rear':
      return GUIDANCE.rotor;
    case 'cassette':
      return GUIDANCE.cassette;
    default:
      return GUIDANCE.other;
  }
}
