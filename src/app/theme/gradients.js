/** Returns the style for a CSS gradient, under both its React Native 0.86 name and its standard name. */
export function createBackgroundStyle(gradient) {
    return gradient ? {experimental_backgroundImage: gradient, backgroundImage: gradient} : null;
}

export function createGradientStyle([topColor, bottomColor]) {
    return createBackgroundStyle(`linear-gradient(180deg, ${topColor}, ${bottomColor})`);
}
