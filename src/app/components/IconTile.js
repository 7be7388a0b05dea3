import {StyleSheet, View} from 'react-native';
import {radii, sizes, useTheme} from 'app/theme';
import {Icon} from './Icon';

export function IconTile({name, color = 'accent'}) {
    const {colors} = useTheme();
    return (
        <View style={[styles.tile, {backgroundColor: colors.surfaceElevated}]}>
            <Icon name={name} color={color} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {width: sizes.iconTile, height: sizes.iconTile, borderRadius: radii.control, alignItems: 'center', justifyContent: 'center'},
});
