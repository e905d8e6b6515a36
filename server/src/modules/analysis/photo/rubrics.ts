import type { Bike } from '../../bikes/bikes.schemas.js';
import type { Component } from '../../scans/scans.schemas.js';

interface Rubric {
  subject: string;
  inspectionPoints: string;
  score10: string;
  score50: string;
  score85: string;
  unsafeSigns: string;
  limitations: string;
}

const RUBRICS = {
  chain: {
    subject: 'a bicycle chain',
    inspectionPoints:
      'Rust, dryness and packed grit. Cracked, bent or splayed plates, pins that stand proud, links that stay kinked, and the quick link. Daylight between the chain and the chainring. If a ruler lies along a taut run, 12 full links span 304.8 mm when new; 1.6 mm more is 0.5% elongation and 3.2 mm more is 1%.',
    score10:
      'Bright or evenly oiled plates, a straight run, no rust. Black oil alone is dirt, not wear.',
    score50: 'Dry rollers, patches of surface rust or caked grit, with every link intact.',
    score85:
      'Deep rust, seized links, a chain that lifts clear of the teeth, or a ruler that shows 0.75% elongation or more.',
    unsafeSigns:
      'A cracked or opened plate, a pin working out, or a half-closed quick link. A chain that snaps under power can throw the rider.',
    limitations:
      'Elongation, which is what usually ends a chain, is invisible without a scale. Say so, and suggest a chain checker. A mid-drive motor wears a chain about twice as fast as a hub motor.',
  },
  belt: {
    subject: 'a toothed drive belt',
    inspectionPoints:
      'Missing teeth, cracks at the tooth roots, frayed edges, exposed cords, embedded stones, and whether the belt sits fully on its sprocket.',
    score10: 'Even, complete teeth and clean edges. A faded or rubbed-off blue coating is normal.',
    score50: 'Packed dirt, one scuffed edge or slightly rounded teeth, with no cracks.',
    score85: 'Cracks at the tooth roots, a missing tooth or frayed cords.',
    unsafeSigns: 'Missing teeth, exposed cords, a crease, or a belt that rides off its sprocket.',
    limitations:
      'Tension and damage to the inner cords cannot be seen. A belt is washed with water; never advise oil or grease.',
  },
  discPads: {
    subject: 'disc brake pads, in or out of the caliper',
    inspectionPoints:
      'The lining on each pad, told apart from its metal backing plate; a new lining is about as thick as the plate. Tapered or uneven wear, a glazed, cracked or lifting lining, wet or oily marks, and the spring and retaining pin.',
    score10: 'Both linings are even, matt and nearly as thick as their plates.',
    score50: 'About half of the lining is left, or it is glazed or slightly tapered.',
    score85: 'Only a sliver of lining is left, or the spring nearly touches the rotor.',
    unsafeSigns:
      'Bare backing plate, a cracked or lifting lining, oil or brake fluid on the pads, or a missing retaining pin.',
    limitations:
      'Tenths of a millimetre and absorbed oil cannot be seen, and limits differ between makers, so suggest measuring. If no lining is visible, the photo is not recognised: ask for one along the rotor slot, with a light.',
  },
  rimPads: {
    subject: 'rim brake pads',
    inspectionPoints:
      'The depth of the grooves and any wear line. A lip or taper from poor alignment, embedded metal, hardened or cracked rubber, and whether the pad meets the rim without touching the tire.',
    score10: 'Deep, crisp grooves and a flat face that is square to the rim.',
    score50: 'Shallow but distinct grooves, a small lip, or a shiny face.',
    score85: 'The grooves have almost gone, or the rubber is at the wear line.',
    unsafeSigns:
      'No grooves left, the metal holder showing, a pad that rubs the tire or slips under the rim, or a cracked or hollowed rim wall.',
    limitations: 'Cable condition, braking power and the thickness of the rim wall cannot be seen.',
  },
  rotor: {
    subject: 'a disc brake rotor',
    inspectionPoints:
      'Cracks, above all at the holes and arms. Scoring, a step at the edge of the braking track, blue or purple heat tint, oily marks, and missing bolts or a loose lockring.',
    score10: 'A smooth, evenly polished track with only fine circular marks.',
    score50: 'Visible grooves, a slight step, or straw to blue heat tint.',
    score85: 'Deep scoring, a pronounced step, or dark heat marks all round the track.',
    unsafeSigns:
      'Any crack, an obvious bend, an aluminium core showing through, missing bolts, or oil on the track.',
    limitations:
      'A rotor wears out in only 0.2 to 0.3 mm, so thickness and slight warp cannot be seen. Say so, and suggest measuring it against the minimum marked on the rotor.',
  },
  tire: {
    subject: 'a bicycle tire',
    inspectionPoints:
      'Tread depth and wear dimples, a squared-off centre, cuts and embedded objects, sidewall cracks, bulges, visible threads or a coloured puncture belt, and an even bead line. Slick tires have no tread when new.',
    score10: 'A round profile, sharp tread edges and smooth sidewalls.',
    score50: 'A flattened centre or rounded knobs, small surface nicks, or fine sidewall crazing.',
    score85:
      'The tread or wear dimples have gone, the puncture belt shows, or the cracks are deep.',
    unsafeSigns:
      'Casing threads or the inner tube showing, a bulge, a cut through the casing, or a bead lifting off the rim. A front tire that fails is the more dangerous.',
    limitations:
      'Pressure, internal damage and the rest of the circumference cannot be seen. Suggest turning the wheel to check all of it.',
  },
  cassette: {
    subject: 'a cassette, freewheel or rear sprocket',
    inspectionPoints:
      'Hooked or pointed teeth, burrs on the loaded face, widened gaps, broken or bent teeth, rust and packed dirt. Compare the small, most used sprockets with the rest. New teeth vary in shape and height to help shifting; that is not wear.',
    score10: 'Flat-topped teeth and even gaps, with at most some worn plating.',
    score50: 'Burrs or slightly widened gaps on a few sprockets, or heavy dirt or surface rust.',
    score85: 'Hooked, shark-fin teeth on the most used sprockets, or broken teeth.',
    unsafeSigns:
      'A cracked sprocket, several missing teeth, or a rider who reports that the chain slips under load.',
    limitations:
      'Moderate wear cannot be seen; the real test is whether a new chain skips. Suggest measuring the chain.',
  },
  other: {
    subject: 'any part of a bicycle or e-bike; name the part in the first issue',
    inspectionPoints:
      'Cracks, dents, bends, corrosion, leaks, loose or missing fasteners, broken spokes, and frayed or crushed cables. On a battery or charger: swelling, a split case, leakage, scorching or melted contacts.',
    score10: 'Sound and secure, with cosmetic marks at most.',
    score50: 'Corrosion, chafing or minor damage that will get worse if it is left.',
    score85: 'Structural damage, exposed wiring or a leak.',
    unsafeSigns:
      'A crack in the frame, fork, rim, crank, stem or handlebar, a brake fluid leak, a loose axle, exposed wiring, or any battery damage. For a damaged battery, tell the rider not to use, charge or open it. Leave the inside of a motor or battery to a dealer.',
    limitations:
      'Play, bolt tightness, bearings and anything inside a motor or battery cannot be seen.',
  },
} satisfies Record<string, Rubric>;

export type RubricName = keyof typeof RUBRICS;

/** Returns two names when the bike's details do not say which kind of part it has. */
export function selectRubricNames(
  component: Component,
  bike: Pick<Bike, 'brakeType' | 'driveType'>,
): [RubricName, ...RubricName[]] {
  switch (component) {
    case 'chain':
      return bike.driveType ? [bike.driveType] : ['chain', 'belt'];
    case 'brake_pads':
      if (!bike.brakeType) return ['discPads', 'rimPads'];
      return bike.brakeType === 'rim' ? ['rimPads'] : ['discPads'];
    case 'rotor_front':
    case 'rotor_rear':
      return ['rotor'];
    case 'tire_front':
    case 'tire_rear':
      return ['tire'];
    case 'cassette':
      return ['cassette'];
    default:
      return ['other'];
  }
}

export function formatRubric(rubricName: RubricName): string {
  const rubric: Rubric = RUBRICS[rubricName];
  return `Part: ${rubric.subject}
- Look for: ${rubric.inspectionPoints}
- A score of 10: ${rubric.score10}
- A score of 50: ${rubric.score50}
- A score of 85: ${rubric.score85}
- Unsafe: ${rubric.unsafeSigns}
- Limits of a photo: ${rubric.limitations}`;
}
