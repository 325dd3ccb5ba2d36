export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radii = {
  checkbox: 8,
  thumbnail: 12,
  cell: 16,
  option: 20,
  card: 24,
  stage: 32,
  pill: 999,
} as const;

export const sizes = {
  gutter: 20,
  /** The minimum width and height of anything that can be tapped. */
  target: 48,
  button: 56,
  row: 52,
  tabBar: 58,
  maxContentWidth: 560,
  maxTwoColumnWidth: 1040,
} as const;
