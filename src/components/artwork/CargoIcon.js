import Svg, { Circle, Path } from 'react-native-svg';

import { TONES, useTheme } from '../../theme';

// Outlines on a 24 × 24 grid, in the weight of Ionicons, which has no furniture.
const PATH_BY_ITEM_ID = {
  sofa: 'M5 11V8q0-2 2-2h10q2 0 2 2v3M2 11h4v3h12v-3h4v7H2zM5 18v2M19 18v2M12 6v8',
  fridge: 'M7 2h10v20H7zM7 10h10M10 5v2M10 13v3',
  washingMachine: 'M5 3h14v18H5zM5 7h14M16 5h.1M12 10a4 4 0 100 8 4 4 0 000-8',
  box: 'M12 3l8 4.5v9L12 21l-8-4.5v-9zM4 7.5l8 4.5 8-4.5M12 12v9',
  television: 'M2 5h20v12H2zM8 20h8',
  bag: 'M4 8h16v12H4zM9 8V5h6v3M8 8v12M16 8v12',
  bed: 'M2 6v13M2 16h20M22 19v-6q0-3-3-3h-9v6M5 12h2',
  mattress: 'M2 13l5-6h10l5 6v4H2zM2 13h20M10 10h.1M14 10h.1',
  wardrobe: 'M5 2h14v18H5zM12 2v18M10 10v2M14 10v2M7 20v2M17 20v2',
  dresser: 'M4 4h16v15H4zM4 9h16M4 14h16M11 6.5h2M11 11.5h2M11 16.5h2M6 19v2M18 19v2',
  bookcase: 'M5 2h14v20H5zM5 9h14M5 15h14M8 9V5M11 9V5M16 15v-3',
  cornerSofa: 'M4 10V5h16v5M2 10h3v3h14v-3h3v10h-8v-3H2zM14 5v12',
  armchair: 'M7 11V7q0-3 3-3h4q3 0 3 3v4M4 11h4v3h8v-3h4v7H4zM7 18v2M17 18v2',
  table: 'M2 7h20v3H2zM6 10l-1 9M18 10l1 9',
  desk: 'M2 7h20M4 7v12M20 7v12h-7V7M13 13h7M16 10h1M16 16h1',
  chair: 'M8 13V3h8v10M8 7h8M6 13h12v2H6zM7 15v6M17 15v6',
  kitchenCabinet: 'M3 5h18M4 5v15h16V5M4 10h16M12 10v10M11 7.5h2M10 13v2M14 13v2',
  stove: 'M4 5h16v16H4zM4 10h16M7 13h10v5H7zM7 3h3M14 3h3M8 7.5h.1M12 7.5h.1M16 7.5h.1',
  dishwasher: 'M5 3h14v18H5zM5 8h14M8 5.5h4M12 11q-5 7 0 7t0-7',
  microwave: 'M2 6h20v12H2zM5 9h10v6H5zM18.5 10h.1M18.5 14h.1',
  bicycle:
    'M6 12a4 4 0 100 8 4 4 0 000-8M18 12a4 4 0 100 8 4 4 0 000-8M6 16l4-7h6M18 16L15 5h2M8 6h3M9 6l3 10 4-7',
  piano: 'M3 5h18v14H3zM7.5 13v6M12 13v6M16.5 13v6M7 5v8h1V5M11.5 5v8h1V5M16 5v8h1V5',
  door: 'M6 21V3h12v18M3 21h18M14 12h1',
  drywallSheet: 'M4 6h12v15H4zM8 6V3h12v15h-4',
  cementBag: 'M5 4h14q-1 2 0 8t0 8H5q-1-2 0-8t0-8M9 10h6v4H9z',
};

/** @param {{ itemId: keyof typeof PATH_BY_ITEM_ID, isActive: boolean }} props */
export default function CargoIcon({ itemId, isActive }) {
  const { colors } = useTheme();
  const tone = isActive ? TONES.success : TONES.neutral;
  return (
    <Svg width={40} height={40} viewBox="-10 -10 44 44" aria-hidden>
      <Circle cx={12} cy={12} r={22} fill={colors[tone.fill]} />
      <Path
        d={PATH_BY_ITEM_ID[itemId]}
        fill="none"
        stroke={colors[tone.text]}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
