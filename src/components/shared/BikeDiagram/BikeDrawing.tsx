import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Rect } from 'react-native-svg';

import { artworkColors, colors } from '@/theme';

import {
  type BikeEquipment,
  type BikePartColors,
  FRONT_AXLE,
  REAR_AXLE,
  VIEW_BOX,
} from './bikeLayout';
import { BrakePad } from './BrakePad';
import { Drivetrain } from './Drivetrain';
import { Frame } from './Frame';
import { Wheel } from './Wheel';

const PAD_MOUNTS = {
  disc: { radius: 22, frontDegrees: 204, rearDegrees: 260 },
  rim: { radius: 50, frontDegrees: 247, rearDegrees: 323 },
};

interface BikeDrawingProps extends BikeEquipment {
  partColors: BikePartColors;
}

export function BikeDrawing({
  partColors,
  motorPosition,
  brakeType,
  driveType,
}: BikeDrawingProps): ReactElement {
  const motor = motorPosition ?? 'mid';
  const motorColor = partColors.motor ?? colors.unscanned;
  const hasRotors = brakeType !== 'rim';
  const padMount = PAD_MOUNTS[brakeType ?? 'disc'];

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Ellipse cx={170} cy={185} rx={150} ry={3.5} fill={colors.black} opacity={0.28} />
        <Wheel
          center={REAR_AXLE}
          hasRotor={hasRotors}
          tireColor={partColors.tire_rear}
          rotorColor={partColors.rotor_rear}
        />
        <Wheel
          center={FRONT_AXLE}
          hasRotor={hasRotors}
          tireColor={partColors.tire_front}
          rotorColor={partColors.rotor_front}
        />
        {motor === 'hub' && (
          <Circle
            cx={REAR_AXLE.x}
            cy={REAR_AXLE.y}
            r={16}
            fill={colors.inset}
            stroke={motorColor}
            strokeWidth={3}
          />
        )}
        <Frame hasBattery={motor !== 'none'} />
        {motor === 'mid' && (
          <Rect
            x={137}
            y={116}
            width={40}
            height={31}
            rx={14}
            transform="rotate(-22 157 131)"
            fill={colors.inset}
            stroke={motorColor}
            strokeWidth={2}
          />
        )}
        <Drivetrain
          hasBelt={driveType === 'belt'}
          chainColor={partColors.chain}
          cassetteColor={partColors.cassette}
        />
        <BrakePad
          axle={REAR_AXLE}
          radius={padMount.radius}
          angleDegrees={padMount.rearDegrees}
          color={partColors.brake_pads_rear}
        />
        <BrakePad
          axle={FRONT_AXLE}
          radius={padMount.radius}
          angleDegrees={padMount.frontDegrees}
          color={partColors.brake_pads_front}
        />
        <Circle cx={REAR_AXLE.x} cy={REAR_AXLE.y} r={3} fill={artworkColors.axle} />
        <Circle cx={FRONT_AXLE.x} cy={FRONT_AXLE.y} r={3} fill={artworkColors.axle} />
      </G>
    </Svg>
  );
}
