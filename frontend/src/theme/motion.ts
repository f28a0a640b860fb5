/** Milliseconds. Reanimated skips its animations when the system asks for reduced motion. */
export const durations = { fast: 160, base: 260, slow: 420 } as const;

export const drawerSpring = { damping: 30, stiffness: 280, mass: 0.9, overshootClamping: true };

export const pressedScale = 0.98;
