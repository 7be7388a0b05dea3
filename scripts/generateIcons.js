// Renders assets/icon.svg into the launcher icons of both native projects. Needs `rsvg-convert` (librsvg) on PATH.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.join(__dirname, '..');
const ANDROID_DENSITY_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LEGACY_ICON_SIZE_DP = 48;
const ADAPTIVE_LAYER_SIZE_DP = 108;

function renderIcon(svg, sizePx, relativePath) {
    const outputPath = path.join(PROJECT_ROOT, relativePath);
    fs.mkdirSync(path.dirname(outputPath), {recursive: true});
    execFileSync('rsvg-convert', ['--width', String(sizePx), '--height', String(sizePx), '--output', outputPath], {input: svg});
}

const iconSvg = fs.readFileSync(path.join(PROJECT_ROOT, 'assets/icon.svg'), 'utf8');
// A launcher shows the central two thirds of an adaptive layer.
const adaptiveSvg = iconSvg.replace('viewBox="0 0 1024 1024"', 'viewBox="-256 -256 1536 1536"');
// Android 7 applies no mask, so its icon has its own margin and corners.
const legacySvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-48 -48 1120 1120">
    <clipPath id="corners"><rect width="1024" height="1024" rx="192"/></clipPath><g clip-path="url(#corners)">${iconSvg}</g></svg>`;

renderIcon(iconSvg, 1024, 'ios/LineSelect/Images.xcassets/AppIcon.appiconset/AppIcon.png');
for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const directory = `android/app/src/main/res/mipmap-${density}`;
    renderIcon(legacySvg, LEGACY_ICON_SIZE_DP * scale, `${directory}/ic_launcher.png`);
    renderIcon(adaptiveSvg, ADAPTIVE_LAYER_SIZE_DP * scale, `${directory}/ic_launcher_foreground.png`);
}
