import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {computeUnitGeometry} from 'core/layouts/unitGeometry';
import {getKeyFreeRect, getOverlayBox, movePlacement} from 'core/media/cameraOverlay';
import {useAppModel, useMedia} from 'app/stores/hooks';
import {radii, useTheme} from 'app/theme';

/** The front camera over a unit that has the given layout and size. It can be dragged anywhere on the display that has no key. */
export function CameraOverlay({layout, width, height, arrangement}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const {services, mediaStore} = useAppModel();
    const {FrontCameraView} = services.camera;
    const placement = useMedia((media) => media.cameraPlacement);
    const geometry = useMemo(
        () => computeUnitGeometry({layout, width, height, arrangement, pixelRatio: PixelRatio.get()}),
        [layout, width, height, arrangement],
    );
    const area = getKeyFreeRect(geometry);
    const box = getOverlayBox(area, geometry.scale);

    const dragGesture = usePanGesture({
        testID: 'camera-drag',
        minDistance: 0,
        onUpdate: (change) => mediaStore.setState(({cameraPlacement}) => ({cameraPlacement: movePlacement(cameraPlacement, change, box)})),
    });

    return (
        <View style={[styles.overlay, {left: area.left + placement.x * box.travelX, top: area.top + placement.y * box.travelY}]}>
            <GestureDetector gesture={dragGesture}>
                <View
                    testID="camera-overlay"
                    accessible
                    aria-label={t('media.cameraOverlay')}
                    collapsable={false}
                    style={[styles.frame, {width: box.width, height: box.height, borderColor: colors.accent, backgroundColor: colors.surface}]}>
                    <FrontCameraView style={styles.camera} />
                </View>
            </GestureDetector>
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: {position: 'absolute'},
    frame: {borderRadius: radii.card, borderWidth: 2, overflow: 'hidden'},
    camera: {flex: 1},
});
