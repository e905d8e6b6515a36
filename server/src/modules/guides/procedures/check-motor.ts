import type { Procedure } from './procedure.types.js';
import { TOOLS } from './shared/tools.js';

export const checkMotor: Procedure = {
  id: 'check_motor',
  title: 'Check the motor from the outside',
  summary: 'Rule out loose parts and plugs. Anything inside the motor is a job for a dealer.',
  indication: 'Motor noise, cut-outs or a fault in the wiring, with an undamaged battery.',
  difficulty: 'easy',
  estMinutes: 25,
  steps: [
    {
      instruction: 'Look over the motor’s housing for cracks, leaks and signs of water.',
      warning: 'Let it cool first. Never open the motor or the battery.',
      tools: [TOOLS.light],
    },
    {
      instruction: 'Follow each cable and look for cuts, crushed spots and bare wire.',
      warning: 'If a cable is damaged, leave the battery out and go to a dealer.',
    },
    {
      instruction: 'Check that every plug you can reach is dry and pushed fully home.',
      warning: 'Never force a plug. A burnt or melted one needs a dealer.',
    },
    {
      instruction: 'Wipe the battery contacts on the bike with a dry cloth.',
      warning: 'Never touch the battery’s own contacts with anything metal or wet.',
      tools: [TOOLS.cloths],
    },
    {
      appliesTo: { motorPosition: 'hub' },
      instruction: 'Check the axle nuts and torque arm against the torque in the bike’s manual.',
      warning: 'If the axle has turned in the frame or spread its slots, do not ride.',
      tools: [TOOLS.torqueWrench],
    },
    {
      appliesTo: { motorPosition: 'hub' },
      instruction: 'Squeeze the motor wheel’s spokes in pairs to find a loose or broken one.',
    },
    {
      appliesTo: { motorPosition: 'mid' },
      instruction: 'Rock the cranks and check that neither they nor the motor move in the frame.',
      warning: 'Do not ride with a loose crank or motor.',
    },
    {
      instruction: 'Check that the speed sensor’s magnet, if there is one, is tight and lines up.',
      isOptional: true,
    },
    {
      instruction: 'Spin each wheel and listen for a rubbing brake or mudguard.',
      isOptional: true,
    },
    {
      instruction: 'If you found no damage, refit the battery, switch on and note any error code.',
      warning: 'Keep your hands clear of the pedals and wheels from now on.',
    },
    {
      instruction:
        'Final test: if you found no fault, ride slowly away from traffic, first without assistance, then on its lowest level.',
      tip: 'An even hum is normal, unless it is louder than it used to be.',
      warning:
        'Do not ride if the motor has been grinding. If it grinds, jerks, cuts out or smells hot, switch off and go to a dealer.',
    },
  ],
};
