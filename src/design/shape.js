export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };

export const corner = { control: 12, card: 16, sheet: 24, round: 999 };

export const THUMB = 44;
export const WIDEST_CONTENT = 720;

export const gutterFor = (width) => (width < 380 ? space.lg : space.xl);
