export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { chip: 9, input: 12, button: 14, card: 18, sheet: 24 } as const;

export const sizes = {
  touchTarget: 44,
  input: 48,
  button: 52,
  keyboardToolbar: 54,
  contentWidth: 560,
  wideContentWidth: 960,
} as const;

export const PRESSED_OPACITY = 0.6;
