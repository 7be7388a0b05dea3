import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {unitStyles} from './unitStyles';

/** Attaches `gesture` to `rect`. The `x` and `y` of its events are relative to `rect`, as are the positions of `children`. */
export function GestureArea({gesture, rect, children, ...viewProps}) {
    return (
        <View style={[unitStyles.absolute, rect]}>
            <GestureDetector gesture={gesture}>
                <View collapsable={false} style={{width: rect.width, height: rect.height}} {...viewProps}>
                    {children}
                </View>
            </GestureDetector>
        </View>
    );
}
