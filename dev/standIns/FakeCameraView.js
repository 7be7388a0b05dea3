import {StyleSheet, View} from 'react-native';
import {Icon} from 'app/components';

/** Stands in for the front camera's picture. */
export function FakeCameraView({style}) {
    return (
        <View style={[style, styles.view]}>
            <Icon name="account" size={72} />
        </View>
    );
}

const styles = StyleSheet.create({
    view: {alignItems: 'center', justifyContent: 'flex-end'},
});
