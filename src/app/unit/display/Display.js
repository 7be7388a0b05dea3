import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {toLocalRect} from 'core/layouts/rect';
import {CivaCaption, CivaField} from '../civa/CivaField';
import {useFrame} from '../useFrame';
import {ConnectingMessage, UnsupportedMessage} from './DisplayMessages';
import {FrameLayer} from './FrameLayer';
import {Glass} from './Glass';
import {TextGrid} from './TextGrid';

const SIDES = ['left', 'right'];

/** The glass and what it shows: a character grid or two segment fields, or a message in their place. */
export const Display = memo(function DisplayView({geometry, position, isGreen, linkState, isUnsupported, onShowAircraft}) {
    const {glass, grid, fields, scale} = geometry;
    const isConnecting = useFrame((frame) => frame === null && linkState === 'connecting') && !isUnsupported;
    const showsFields = Boolean(fields) && !isConnecting && !isUnsupported;

    return (
        <>
            {(showsFields ? Object.values(fields) : [glass]).map((rect, index) => (
                <Glass key={index} rect={rect} geometry={geometry} isGreen={isGreen} />
            ))}
            {showsFields && SIDES.map((side) => <CivaCaption key={side} side={side} fieldRect={fields[side]} scale={scale} />)}
            <View testID={`display-${position}`} style={[styles.content, glass]}>
                <FrameLayer position={position} linkState={linkState}>
                    {grid && <TextGrid geometry={geometry} isGreen={isGreen} />}
                    {showsFields && SIDES.map((side) => <CivaField key={side} side={side} rect={toLocalRect(fields[side], glass)} isGreen={isGreen} />)}
                </FrameLayer>
                {isConnecting && <ConnectingMessage scale={scale} />}
                {isUnsupported && <UnsupportedMessage geometry={geometry} onShowAircraft={onShowAircraft} />}
            </View>
        </>
    );
});

const styles = StyleSheet.create({
    content: {position: 'absolute', overflow: 'hidden', alignItems: 'center', justifyContent: 'center'},
});
