export const motion = { quickMs: 150, settleMs: 220, pressedScale: 0.98 };
