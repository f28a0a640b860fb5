export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { tile: 12, input: 16, card: 24, drawer: 28, full: 999 } as const;

export const layout = {
  gutter: 20,
  columnWidth: 600,
  wideColumnWidth: 1040,
  touchTarget: 44,
} as const;

export const opacities = { pressed: 0.8, disabled: 0.45 } as const;
