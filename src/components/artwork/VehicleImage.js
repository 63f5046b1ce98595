import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import BoxEmblem from './BoxEmblem';

const DRAWINGS = {
  small: {
    shadowRadius: 64,
    panels: [
      ['#16A34A', 'M36 38h58q8 0 14 5l17 15 18 4q7 2 7 9v8q0 4-4 4H34q-4 0-4-4V44q0-6 6-6z'],
      ['#4ADE80', 'M36 38h58q6 0 10 2.5H31q2-2.5 5-2.5z'],
      ['#14532D', 'M30 74h120v5q0 4-4 4H34q-4 0-4-4z'],
      ['#DBEAFE', 'M86 44h10q5 0 9 4l12 11H86z'],
      ['#FDE68A', 'M139 64q8 1 10 6h-8q-2 0-2-2z'],
    ],
    doorPath: 'M81 43v31M86 64h7',
    tailLight: { x: 30, y: 56, width: 3.5, height: 11 },
    emblem: { x: 57, y: 56, scale: 0.85 },
    wheels: { centersX: [54, 126], centerY: 82, radius: 10 },
  },
  medium: {
    shadowRadius: 76,
    panels: [
      ['#16A34A', 'M24 18h88q9 0 13 8l15 27 16 6q6 2 6 9v10q0 4-4 4H22q-4 0-4-4V24q0-6 6-6z'],
      ['#4ADE80', 'M24 18h88q6 0 9 3H19q2-3 5-3z'],
      ['#14532D', 'M18 72h144v6q0 4-4 4H22q-4 0-4-4z'],
      ['#DBEAFE', 'M105 32h14q3 0 4 3l11 19h-29z'],
      ['#FDE68A', 'M150 60q9 2 11 8h-9q-2 0-2-2z'],
    ],
    doorPath: 'M99 26v46M105 60h7',
    tailLight: { x: 18, y: 50, width: 3.5, height: 15 },
    emblem: { x: 59, y: 45, scale: 1.25 },
    wheels: { centersX: [46, 134], centerY: 81, radius: 11 },
  },
  large: {
    shadowRadius: 86,
    panels: [
      ['#334155', 'M10 68h140v10H12q-2 0-2-2z'],
      ['#16A34A', 'M10 7h102q4 0 4 4v54q0 4-4 4H10q-4 0-4-4V11q0-4 4-4z'],
      ['#4ADE80', 'M10 7h102q3 0 4 3H6q1-3 4-3z'],
      ['#14532D', 'M6 62h110v3q0 4-4 4H10q-4 0-4-4z'],
      ['#15803D', 'M119 12q14 3 22 16h-22z'],
      ['#22C55E', 'M122 30h16q6 0 9 6l9 18 12 5q6 2 6 9v10q0 4-4 4h-51V33q0-3 3-3z'],
      ['#14532D', 'M119 73h55v5q0 4-4 4h-51z'],
      ['#DBEAFE', 'M125 36h13q3 0 4 3l8 16h-25z'],
      ['#FDE68A', 'M163 61q8 2 10 7h-8q-2 0-2-2z'],
    ],
    doorPath: 'M125 61h7',
    tailLight: { x: 7, y: 71, width: 5, height: 6 },
    emblem: { x: 61, y: 35, scale: 1.5 },
    wheels: { centersX: [42, 147], centerY: 81, radius: 11 },
  },
};

/** @param {{ vehicleClass: keyof typeof DRAWINGS, width: number }} props */
export default function VehicleImage({ vehicleClass, width }) {
  const { shadowRadius, panels, doorPath, tailLight, emblem, wheels } = DRAWINGS[vehicleClass];
  return (
    <Svg width={width} height={(width * 100) / 180} viewBox="0 0 180 100" aria-hidden>
      <Ellipse cx={90} cy={92} rx={shadowRadius} ry={4} fill="#0F172A" opacity={0.12} />
      {panels.map(([fill, path]) => (
        <Path key={path} d={path} fill={fill} />
      ))}
      <Path d={doorPath} stroke="#14532D" strokeWidth={1.4} strokeLinecap="round" opacity={0.55} />
      <Rect {...tailLight} rx={1} fill="#EA580C" />
      <BoxEmblem {...emblem} />
      {wheels.centersX.map((centerX) => (
        <G key={centerX} transform={`translate(${centerX} ${wheels.centerY})`}>
          <Circle r={wheels.radius + 2.5} fill="#CBD5E1" />
          <Circle r={wheels.radius} fill="#1E293B" />
          <Circle r={wheels.radius / 2} fill="#E2E8F0" />
          <Circle r={1.8} fill="#64748B" />
        </G>
      ))}
    </Svg>
  );
}
