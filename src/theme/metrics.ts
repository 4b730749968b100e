export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { field: 8, row: 12, card: 20, round: 999 } as const;

export const layout = {
  touchTarget: 44,
  controlHeight: 52,
  iconSize: 22,
  tabletMinWidth: 768,
  narrowWidth: 480,
  sheetWidth: 560,
  regularWidth: 760,
  wideWidth: 1240,
} as const;
