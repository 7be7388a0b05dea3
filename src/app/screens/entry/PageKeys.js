import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useAppModel} from 'app/stores/hooks';
import {fonts, spacing} from 'app/theme';
import {getSpokenLabel} from 'app/unit/keys/spokenLabel';
import {Chip} from './Chip';

const PAGE_KEY_IDS = ['RTE', 'LEGS', 'PREV_PAGE', 'NEXT_PAGE', 'UP', 'DOWN', 'CLR', 'EXEC'];
const MAX_KEY_COUNT = 6;

/** The keys that entering a route needs besides the line-select keys, while the panel replaces the keypad. */
export function PageKeys({unit: {layout, position}, entry}) {
    const {t} = useTranslation();
    const isExecLit = useStore(useAppModel().frameStore, (frames) => frames[position]?.lamps.exec === true);
    const keys = PAGE_KEY_IDS.flatMap((keyId) => layout.keys.filter((key) => key.id === keyId)).slice(0, MAX_KEY_COUNT);

    return (
        <View style={styles.row}>
            {keys.map((key) => {
                const keyState = entry.getKeyState(key.id);
                const label = t(`entry.pageKeys.${key.id}`, {defaultValue: key.label.split(/[\n/]/)[0]});
                const isLit = key.id === 'EXEC' && isExecLit;
                return (
                    <Chip
                        key={key.id}
                        testID={`entry-key-${key.id}`}
                        label={label}
                        spokenLabel={getSpokenLabel(t, {key, state: keyState, isLit})}
                        icon={keyState === 'locked' ? 'lock' : undefined}
                        color={isLit ? 'success' : undefined}
                        isDisabled={keyState === 'disabled'}
                        onPress={() => entry.typeKeys([key.id])}
                        style={styles.key}
                        labelStyle={styles.label}
                    />
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.xs},
    key: {flex: 1, minWidth: 0, paddingHorizontal: 0, gap: 1},
    label: {fontFamily: fonts.legend, fontSize: 14},
});
