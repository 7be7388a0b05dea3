import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconButton, SegmentedControl} from 'app/components';
import {useWindowClass} from 'app/hooks/useWindowClass';
import {RecordingPill} from 'app/screens/media/RecordingPill';
import {useAppModel, useCockpit, useMedia} from 'app/stores/hooks';
import {sizes, spacing} from 'app/theme';
import {StripStatus} from './StripStatus';

// Approximate widths, used to keep room for the aircraft name when the strip is crowded.
const MIN_STATUS_WIDTH = 150;
const POSITION_WIDTH = 64;
const RECORDING_PILL_WIDTH = 76;

function PositionSwitch({positions, isAbbreviated}) {
    const {t} = useTranslation();
    const {preferencesStore} = useAppModel();
    const {isLarge} = useWindowClass();
    const selectedPosition = useCockpit((cockpit) => cockpit.selectedPosition);
    const options = positions.map((position) => ({
        value: position,
        label: t(isAbbreviated ? `cdu.positionAbbreviations.${position}` : `unit.positions.${position}`),
        spokenLabel: t(`unit.positions.${position}`),
        testID: `position-${position}`,
    }));

    return (
        <SegmentedControl
            label={t('cdu.position')}
            options={options}
            value={selectedPosition}
            onChange={(lastPosition) => preferencesStore.setState({lastPosition})}
            isDense={isAbbreviated || (positions.length > 2 && !isLarge)}
        />
    );
}

/** The line above the unit. `onToggleEntry` is absent on a unit without a scratchpad, and `tabBar` present in phone landscape. */
export function TopStrip({banner, isEntryOpen, onToggleEntry, tabBar}) {
    const {t} = useTranslation();
    const {width} = useWindowDimensions();
    const {isShort} = useWindowClass();
    const positions = useCockpit(({aircraft}) => aircraft.positions);
    const isRecording = useMedia(({recordingStartedAtMs}) => recordingStartedAtMs !== null);
    const controlsWidth = positions.length * POSITION_WIDTH + (onToggleEntry ? sizes.touchTarget : 0) + (isRecording ? RECORDING_PILL_WIDTH : 0);

    return (
        <View style={[styles.strip, isShort && styles.shortStrip]}>
            <StripStatus banner={banner} />
            <RecordingPill />
            {onToggleEntry && (
                <IconButton
                    testID="entry-toggle"
                    icon={isEntryOpen ? 'keyboard-close-outline' : 'keyboard-outline'}
                    color={isEntryOpen ? 'accent' : 'textSecondary'}
                    label={t(isEntryOpen ? 'entry.close' : 'entry.open')}
                    onPress={onToggleEntry}
                />
            )}
            {positions.length > 1 && <PositionSwitch positions={positions} isAbbreviated={width - controlsWidth < MIN_STATUS_WIDTH} />}
            {tabBar && <View style={styles.tabs}>{tabBar}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md, paddingRight: spacing.sm},
    shortStrip: {height: 38},
    tabs: {marginLeft: spacing.lg},
});
