import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, useTheme} from 'app/theme';
import {FrameLayer} from '../display/FrameLayer';
import {Glass} from '../display/Glass';
import {unitStyles} from '../unitStyles';
import {CaptionRow, FromToField} from './CivaField';
import {DataSelector} from './DataSelector';
import {Thumbwheel} from './Thumbwheel';

/** The row between the CIVA's lamps and its keypad: FROM-TO, the waypoint thumbwheel and the data selector. */
export const CivaControls = memo(function CivaControlsView({geometry, isGreen, linkState, ...inputProps}) {
    const {t} = useTranslation();
    const {unit} = useTheme();
    const {controls, scale} = geometry;
    const recessStyle = {borderRadius: radii.control * scale, backgroundColor: unit.recess, boxShadow: `0 0 0 1px ${unit.recessEdge}`};
    return (
        <>
            <View style={[unitStyles.absolute, controls.waypointPanel, recessStyle]} />
            <View style={[unitStyles.absolute, controls.selectorPanel, recessStyle]} />
            <CaptionRow rect={controls.fromTo} scale={scale} texts={[t('unit.civa.from'), t('unit.civa.to')]} />
            <Glass rect={controls.fromTo} geometry={geometry} isGreen={isGreen} />
            <View style={[unitStyles.absolute, controls.fromTo]}>
                <FrameLayer position={inputProps.position} linkState={linkState}>
                    <FromToField width={controls.fromTo.width} height={controls.fromTo.height} isGreen={isGreen} />
                </FrameLayer>
            </View>
            <CaptionRow rect={controls.thumbwheel} scale={scale} texts={[t('unit.civa.thumbwheel')]} />
            <Thumbwheel rect={controls.thumbwheel} scale={scale} {...inputProps} />
            <DataSelector rect={controls.selectorPanel} captionScale={scale} {...inputProps} />
        </>
    );
});
