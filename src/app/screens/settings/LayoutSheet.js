import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getLayout, LAYOUT_IDS} from 'core/layouts';
import {Icon, ListCard, OptionRow, Sheet} from 'app/components';
import {usePreference} from 'app/stores/hooks';
import {createGradientStyle, radii, themes, useTheme} from 'app/theme';

function PanelSwatch({layoutId}) {
    const {colors} = useTheme();
    // The darkened panels of the other presets would all look alike at this size.
    const panelColors = themes.standard.unit.panels[getLayout(layoutId).palette];
    return <View style={[styles.swatch, createGradientStyle(panelColors), {borderColor: colors.border}]} />;
}

/** Chooses the layout override. */
export function LayoutSheet({navigation}) {
    const {t} = useTranslation();
    const [layoutOverride, setLayoutOverride] = usePreference('layoutOverride');

    function chooseLayout(layoutId) {
        setLayoutOverride(layoutId);
        navigation.goBack();
    }

    return (
        <Sheet title={t('settings.layout')}>
            <ListCard>
                <OptionRow
                    leading={<Icon name="auto-fix" size={28} color="accent" />}
                    title={t('settings.autoLayout')}
                    subtitle={t('settings.autoLayoutHint')}
                    isSelected={layoutOverride === null}
                    onPress={() => chooseLayout(null)}
                />
                {LAYOUT_IDS.map((layoutId) => (
                    <OptionRow
                        key={layoutId}
                        leading={<PanelSwatch layoutId={layoutId} />}
                        title={t(`unit.layoutNames.${layoutId}`)}
                        isSelected={layoutOverride === layoutId}
                        onPress={() => chooseLayout(layoutId)}
                    />
                ))}
            </ListCard>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    swatch: {width: 28, height: 28, borderRadius: radii.keycap, borderWidth: 1, overflow: 'hidden'},
});
