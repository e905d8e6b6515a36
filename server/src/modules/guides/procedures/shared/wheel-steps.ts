import type { ProcedureStep } from '../procedure.types.js';
import { TOOLS } from './tools.js';

export const WHEEL_REMOVAL_STEPS: ProcedureStep[] = [
  {
    instruction: 'Support the bike so that the wheel is off the ground.',
    warning: 'An e-bike is heavy. Use a stand rated for its weight, or get a second pair of hands.',
  },
  {
    appliesTo: { wheelPosition: 'rear', driveType: 'chain' },
    instruction: 'Shift onto the smallest cog.',
    tip: 'With hub gears, unhook the gear cable instead, as the hub’s manual shows.',
  },
  {
    appliesTo: { brakeType: 'rim' },
    instruction: 'Release the brake so that the tire can pass between the pads.',
  },
  {
    appliesTo: { wheelHub: 'motor' },
    instruction: 'Unplug the motor cable and free it from the frame.',
    tip: 'Follow the cable from the axle to its plug. Pull the plug straight, without twisting.',
    warning:
      'The battery must be out first. Take care not to nick the cable when you cut its ties.',
    tools: ['Side cutters, for a wheel with a hub motor'],
    extraMinutes: 5,
  },
  {
    appliesTo: { wheelHub: 'motor' },
    instruction: 'Photograph the axle nuts, washers and torque arm on both sides.',
    tip: 'The torque arm is a small steel plate that ties the axle to the frame. Not every bike has one.',
  },
  {
    appliesTo: { wheelHub: 'motor' },
    instruction: 'Unbolt the torque arm from the frame.',
    tools: [TOOLS.hexKeys],
  },
  {
    instruction: 'Undo the axle nuts, quick release or thru axle.',
    tools: [TOOLS.hexKeys, TOOLS.axleSpanner],
  },
  {
    appliesTo: { wheelPosition: 'rear', driveType: 'belt' },
    instruction: 'Slacken the belt as the bike’s manual shows, until it slides off the sprocket.',
    tip: 'With hub gears, unhook the gear cable too.',
    warning: 'Never lever, twist or fold a belt. That breaks the cords inside it.',
    extraMinutes: 10,
  },
  {
    instruction: 'Lower the wheel out of the bike.',
    warning: 'Never let it hang by a cable, and do not pull the brake lever while it is out.',
  },
];

export const WHEEL_INSTALLATION_STEPS: ProcedureStep[] = [
  {
    appliesTo: { wheelPosition: 'rear', driveType: 'chain' },
    instruction: 'Lay the chain over the smallest cog as you bring the wheel in.',
    tip: 'Pull the derailleur back to make room.',
  },
  {
    appliesTo: { wheelPosition: 'rear', driveType: 'belt' },
    instruction: 'Lay the slack belt on both sprockets as you bring the wheel in.',
    warning: 'Never roll a belt on by turning the pedals.',
  },
  {
    instruction: 'Seat the axle fully in the frame or fork on both sides.',
  },
  {
    appliesTo: { wheelHub: 'motor' },
    instruction: 'Refit the tabbed washers and the torque arm exactly as in your photo.',
    warning: 'Never leave them off. An axle that spins cuts the cable and can release the wheel.',
    extraMinutes: 10,
  },
  {
    appliesTo: { wheelPosition: 'rear', driveType: 'belt' },
    instruction: 'Set the belt’s tension and alignment as the bike’s manual shows.',
    tools: ['Tension gauge, for a belt drive'],
  },
  {
    instruction: 'Tighten the axle to the torque marked on it or given in the bike’s manual.',
    tip: 'A quick release is tight when closing it leaves a mark on your palm. Reconnect any gear cable.',
    warning: 'A loose wheel can come out while you ride.',
    tools: [TOOLS.torqueWrench],
  },
  {
    appliesTo: { wheelHub: 'motor' },
    instruction: 'Check both axle nuts and the torque arm’s bolt with the torque wrench.',
    tip: 'A motor’s axle nuts have their own torque. If your manual does not give it, ask the bike’s maker.',
  },
  {
    appliesTo: { wheelHub: 'motor' },
    instruction: 'Line up the marks on the motor plug and push it fully home.',
    warning: 'Never force the plug. Its pins bend easily.',
  },
  {
    appliesTo: { wheelHub: 'motor' },
    instruction: 'Tie the motor cable back, clear of everything that turns.',
    parts: ['Cable ties, for a wheel with a hub motor'],
  },
  {
    appliesTo: { brakeType: 'rim' },
    instruction: 'Reconnect the brake.',
    warning: 'The brake does nothing until it is reconnected.',
  },
  {
    instruction: 'Squeeze the brake lever until it feels firm and holds the wheel.',
  },
];
