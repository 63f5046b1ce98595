import Svg, { Circle, Rect } from 'react-native-svg';

import BoxEmblem from './BoxEmblem';

/** @param {{ size: number }} props */
export default function Logo({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill="#16A34A" />
      <BoxEmblem x={32} y={27} scale={1.45} />
      <Circle cx={22} cy={50} r={4} fill="#FFFFFF" />
      <Circle cx={42} cy={50} r={4} fill="#FFFFFF" />
    </Svg>
  );
}
