import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {BLANK_ID, ROCKER_ID} from 'core/layouts/keyDefinitions';
import {createRoundedPolygonPath} from 'core/layouts/polygonPath';
import {radii, useTheme} from 'app/theme';
import {GestureArea} from '../GestureArea';
import {unitStyles} from '../unitStyles';
import {BlankKey, BrightnessRocker, Key, LitKey} from './Key';
import {useKeyPresses} from './useKeyPresses';

function Recess({group}) {
    const {unit} = useTheme();
    const height = Math.max(...group.recess.map((point) => point.y)) + 1;
    return (
        <View style={unitStyles.overlay}>
            <Svg width={group.rect.width} height={height}>
                <Path d={createRoundedPolygonPath(group.recess, radii.control * group.scale)} fill={unit.recess} stroke={unit.recessEdge} />
            </Svg>
        </View>
    );
}

function getKeyComponent(key) {
    if (key.id === ROCKER_ID) {
        return BrightnessRocker;
    }
    if (key.id === BLANK_ID) {
        return BlankKey;
    }
    return key.lamp ? LitKey : Key;
}

/** One rectangle of keys under one touch handler: a column of line-select keys, or the keypad. */
export const KeyGroup = memo(function KeyGroupView({highlightsTaps, ...inputProps}) {
    const {group, position, getKeyState} = inputProps;
    const {gesture, pressStore, tapKey} = useKeyPresses(inputProps);
    return (
        <GestureArea gesture={gesture} rect={group.rect}>
            {group.recess && <Recess group={group} />}
            {group.cells.map((cell) => {
                const KeyComponent = getKeyComponent(cell.key);
                return (
                    <KeyComponent
                        key={cell.key.id}
                        cell={cell}
                        scale={group.scale}
                        position={position}
                        getKeyState={getKeyState}
                        pressStore={pressStore}
                        highlightsTaps={highlightsTaps}
                        onTap={tapKey}
                    />
                );
            })}
        </GestureArea>
    );
});
