import Svg, { G, Rect } from 'react-native-svg';

const BUILDINGS = [
  { x: 10, width: 60, height: 140 },
  { x: 76, width: 52, height: 190 },
  { x: 134, width: 66, height: 155 },
  { x: 206, width: 58, height: 220 },
  { x: 270, width: 50, height: 170 },
  { x: 326, width: 58, height: 200 },
];
const BOXES = [
  { x: 22, y: 182, width: 44, height: 38 },
  { x: 30, y: 155, width: 30, height: 26 },
];

/**
 * Translucent buildings and two moving boxes, standing on the bottom edge.
 * @param {{ width: number }} props
 */
export default function Skyline({ width }) {
  return (
    <Svg width={width} height={(width * 220) / 390} viewBox="0 0 390 220" aria-hidden>
      {BUILDINGS.map((building) => (
        <Rect
          key={building.x}
          {...building}
          y={220 - building.height}
          rx={6}
          fill="#4ADE80"
          opacity={0.22}
        />
      ))}
      {BOXES.map((box) => (
        <G key={box.y}>
          <Rect {...box} rx={3} fill="#FDBA74" />
          <Rect {...box} x={box.x + box.width / 2 - 3} width={6} fill="#FFEDD5" />
        </G>
      ))}
    </Svg>
  );
}
