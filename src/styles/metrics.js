export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { badge: 8, control: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 48, control: 52, advanceButton: 64, contentWidth: 680 };

/** Centres a column and stops it from stretching across a tablet. */
export const contentColumn = { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' };
