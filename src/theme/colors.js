export const lightColors = {
  background: '#F6F7F9',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  text: '#0F172A',
  textSecondary: '#4B5563',
  border: '#E5E7EB',
  primary: '#15803D',
  onPrimary: '#FFFFFF',
  primaryMuted: '#DCFCE7',
  warning: '#8A5200',
  warningMuted: '#FDEFCF',
  info: '#1D5FC4',
  infoMuted: '#E1ECFB',
  danger: '#C62828',
  dangerMuted: '#FDE8E6',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.14)',
  cardShadow: 'rgba(15, 23, 42, 0.06)',

  // Graphics only: these do not reach 4.5:1 against white.
  pickup: '#16A34A',
  dropoff: '#EA580C',
  star: '#F59E0B',

  // Solid fills that carry `onSolid` text in both themes.
  pickupSolid: '#15803D',
  dropoffSolid: '#C2410C',
  neutralSolid: '#4B5563',
  brandSolid: '#14532D',
  onSolid: '#FFFFFF',
  onSolidMuted: '#DCFCE7',
  solidHighlight: 'rgba(255, 255, 255, 0.12)',

  mapLand: '#EEF0EC',
  mapPark: '#D5EAD0',
  mapWater: '#BBDDF2',
  mapRoad: '#FFFFFF',
  mapBuilding: '#E3E6E0',
  mapLabel: '#5F6B66',
};

/** @typedef {typeof lightColors} Colors */

/** @type {Colors} */
export const darkColors = {
  ...lightColors,
  background: '#0B1210',
  surface: '#151E1B',
  surfaceMuted: '#212C28',
  text: '#F1F5F3',
  textSecondary: '#A3B1AB',
  border: '#2C3934',
  primary: '#4ADE80',
  onPrimary: '#052E16',
  primaryMuted: '#143524',
  warning: '#FBCB6B',
  warningMuted: '#3A2C0E',
  info: '#93BEFB',
  infoMuted: '#152B4A',
  danger: '#FCA5A0',
  dangerMuted: '#431A18',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  cardShadow: 'rgba(0, 0, 0, 0.2)',

  mapLand: '#1A2320',
  mapPark: '#193024',
  mapWater: '#11293A',
  mapRoad: '#33403B',
  mapBuilding: '#222D29',
  mapLabel: '#8FA098',
};

/** @typedef {keyof typeof TONES} Tone */

/** Text and fill tokens of badges, notices and icon circles. */
export const TONES = {
  neutral: { text: 'textSecondary', fill: 'surfaceMuted' },
  success: { text: 'primary', fill: 'primaryMuted' },
  info: { text: 'info', fill: 'infoMuted' },
  warning: { text: 'warning', fill: 'warningMuted' },
  danger: { text: 'danger', fill: 'dangerMuted' },
};
