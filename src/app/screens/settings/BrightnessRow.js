import Slider from '@react-native-community/slider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, ListRow} from 'app/components';
import {usePreference} from 'app/stores/hooks';
import {sizes, spacing, useTheme} from 'app/theme';

export function BrightnessRow() {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const [brightness, setBrightness] = usePreference('brightness');

    const control = (
        <View style={styles.control}>
            <Icon name="brightness-5" size={16} />
            <Slider
                testID="brightness-slider"
                accessibilityLabel={t('settings.brightness')}
                value={brightness}
                step={0.05}
                tapToSeek
                onValueChange={setBrightness}
                minimumTrackTintColor={colors.accent}
                maximumTrackTintColor={colors.track}
                thumbTintColor={colors.thumb}
                style={styles.slider}
            />
            <Icon name="brightness-7" size={20} />
        </View>
    );
    return <ListRow title={t('settings.brightness')} trailing={control} />;
}

const styles = StyleSheet.create({
    control: {width: '62%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    slider: {flex: 1, height: sizes.touchTarget},
});
