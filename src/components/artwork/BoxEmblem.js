import { G, Path } from 'react-native-svg';

/**
 * The brand's outlined box, centred on `x`, `y` of the enclosing SVG.
 * @param {{ x: number, y: number, scale: number }} props
 */
export default function BoxEmblem({ x, y, scale }) {
  return (
    <G
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill="none"
      stroke="#FFFFFF"
      strokeWidth={2.2}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      <Path d="M0-11 10-5.5v11L0 11-10 5.5v-11z" />
      <Path d="M-10-5.5 0 0l10-5.5M0 0v11" />
    </G>
  );
}
