import {Animated, StyleSheet, View} from 'react-native';
import {useAnimatedMotion} from 'app/hooks/animatedValues';
import {radii, useTheme} from 'app/theme';
import {ListRow} from './ListRow';

const THUMB_TRAVEL = 20;

/** A row that is a switch: a press anywhere on it flips `value`. */
export function ToggleRow({value, onChange, ...rowProps}) {
    const {colors} = useTheme();
    const translateX = useAnimatedMotion(value ? THUMB_TRAVEL : 0, 140);
    const toggle = (
        <View style={[styles.track, {backgroundColor: value ? colors.accent : colors.track}]}>
            <Animated.View style={[styles.thumb, {backgroundColor: colors.thumb, transform: [{translateX}]}]} />
        </View>
    );
    return <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={toggle} {...rowProps} />;
}

const styles = StyleSheet.create({
    track: {width: 48, height: 28, padding: 2, borderRadius: radii.pill},
    thumb: {width: 24, height: 24, borderRadius: radii.pill},
});
