/** Font families. Each name is the file name in `assets/fonts` and the font's PostScript name, so it resolves on both platforms. */
export const fonts = {
    display: 'JetBrainsMono-Medium',
    displayBold: 'JetBrainsMono-Bold',
    legend: 'BarlowSemiCondensed-SemiBold',
    regular: 'Inter-Regular',
    medium: 'Inter-Medium',
    semiBold: 'Inter-SemiBold',
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radii = {keycap: 6, glass: 7, legacyGlass: 13, control: 8, card: 12, sheet: 20, pill: 999};

export const sizes = {touchTarget: 44, button: 46, row: 52, rowWithSubtitle: 66, iconTile: 40, pageWidth: 560, sheetWidth: 480};

export const opacities = {disabled: 0.35, pressed: 0.7, tint: 0.13};

/** Upper bound of the system text scale in the top strip and the tab bar, whose heights are fixed. */
export const BAR_MAX_FONT_SCALE = 1.2;

const LINE_HEIGHT_RATIO = 1.33;

function createTextStyle(fontSize, fontFamily) {
    return {fontSize, fontFamily, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO)};
}

export const typography = {
    pageTitle: {...createTextStyle(26, fonts.semiBold), letterSpacing: -0.4},
    title: {...createTextStyle(22, fonts.semiBold), letterSpacing: -0.3},
    subtitle: createTextStyle(16, fonts.semiBold),
    button: createTextStyle(15, fonts.semiBold),
    body: createTextStyle(15, fonts.medium),
    strong: createTextStyle(14, fonts.semiBold),
    secondary: createTextStyle(14, fonts.regular),
    label: createTextStyle(13, fonts.semiBold),
    note: createTextStyle(13, fonts.regular),
    caption: createTextStyle(12, fonts.regular),
    badge: createTextStyle(11, fonts.semiBold),
    sectionHeading: {...createTextStyle(12, fonts.semiBold), letterSpacing: 0.7, textTransform: 'uppercase'},
};
