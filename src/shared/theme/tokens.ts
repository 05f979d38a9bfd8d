export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radii = { cell: 16, surface: 24, card: 28, full: 999 } as const;

export const sizes = { touchTarget: 48, icon: 24, smallIcon: 20, largeIcon: 64 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45, avatarTint: 0.3 } as const;

/** In milliseconds. */
export const durations = { fade: 180, selection: 260, shimmer: 1400 } as const;
