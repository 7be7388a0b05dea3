import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {DIGIT_COUNTS, formatCivaField, formatFromTo, HEMISPHERES, stringifyCivaField} from 'core/layouts/civaField';
import {createSegmentPaths} from 'core/layouts/segmentPaths';
import {useTheme} from 'app/theme';
import {Caption, Legend} from '../Legend';
import {unitStyles} from '../unitStyles';
import {useFrame} from '../useFrame';

const UNLIT_OPACITY = 0.075;
const GLOW_WIDTH = 3;
const CAPTION_HEIGHT = 26;

function useSegmentColor(isGreen) {
    const {unit} = useTheme();
    return isGreen ? unit.displayColors.green : unit.segment;
}

function useCivaField(side) {
    const text = useFrame((frame) => frame?.[side] ?? '');
    const selector = useFrame((frame) => frame?.selector ?? null);
    return formatCivaField({text, side, selector});
}

function getFieldName(t, side, quantity) {
    return t(quantity ? `unit.civa.quantities.${quantity}` : `unit.civa.${side}`);
}

function SegmentDigits({cells, width, height, color}) {
    const {unit} = useTheme();
    const {viewBox, litPath, unlitPath} = createSegmentPaths(cells);
    return (
        <Svg width={width} height={height} viewBox={viewBox}>
            <Path d={unlitPath} fill={color} fillOpacity={UNLIT_OPACITY} />
            <Path
                d={litPath}
                fill={color}
                fillRule="evenodd"
                stroke={color}
                strokeOpacity={unit.displayGlowOpacity / 4}
                strokeWidth={GLOW_WIDTH}
                strokeLinejoin="round"
            />
        </Svg>
    );
}

/** Captions in one line above `rect`, spread evenly. */
export function CaptionRow({rect, scale, texts}) {
    const height = CAPTION_HEIGHT * scale;
    return (
        <View aria-hidden style={[unitStyles.overlay, unitStyles.row, styles.captions, {...rect, top: rect.top - height, height}]}>
            {texts.map((text) => (
                <Caption key={text} scale={scale}>
                    {text}
                </Caption>
            ))}
        </View>
    );
}

/** Names what the `side` field shows, where the frame makes that certain. */
export function CivaCaption({side, fieldRect, scale}) {
    const {t} = useTranslation();
    const {quantity} = useCivaField(side);
    return <CaptionRow rect={fieldRect} scale={scale} texts={[getFieldName(t, side, quantity)]} />;
}

/** The digits and hemisphere lamps of the left or right data display. */
export function CivaField({side, rect, isGreen}) {
    const {t} = useTranslation();
    const field = useCivaField(side);
    const color = useSegmentColor(isGreen);
    // The marks, the hemisphere lamps and the margins take the same number of digit widths in both fields, so all digits have one size.
    const digitWidth = Math.min(rect.width / (DIGIT_COUNTS[side] + 2.2), 0.36 * rect.height);
    const lampSize = 0.72 * digitWidth;
    return (
        <View
            accessible
            role="img"
            aria-label={t('unit.civa.field', {name: getFieldName(t, side, field.quantity), value: stringifyCivaField(field)})}
            style={[unitStyles.absolute, unitStyles.row, rect]}>
            <SegmentDigits cells={field.cells} width={(DIGIT_COUNTS[side] + 0.55) * 1.06 * digitWidth} height={rect.height} color={color} />
            <View style={{width: lampSize}}>
                {HEMISPHERES[side].map((letter) => (
                    <Legend key={letter} size={lampSize} color={color} style={letter !== field.hemisphere && styles.unlit}>
                        {letter}
                    </Legend>
                ))}
            </View>
        </View>
    );
}

/** The two waypoint numbers of the active leg. */
export function FromToField({width, height, isGreen}) {
    const {t} = useTranslation();
    const wptDisplay = useFrame((frame) => frame?.wptDisplay ?? null);
    const cells = formatFromTo(wptDisplay);
    const color = useSegmentColor(isGreen);
    return (
        <View
            accessible={wptDisplay !== null}
            role="img"
            aria-label={t('unit.civa.fromTo', {from: cells[0].character, to: cells[2].character})}
            style={[unitStyles.fill, unitStyles.centered]}>
            <SegmentDigits cells={cells} width={0.8 * width} height={0.8 * height} color={color} />
        </View>
    );
}

const styles = StyleSheet.create({
    captions: {justifyContent: 'space-evenly'},
    unlit: {opacity: 0.14},
});
