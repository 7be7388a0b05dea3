import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {interval} from 'rxjs';
import {formatDuration} from 'core/media/recording';
import {Icon, Text, Touchable} from 'app/components';
import {useAppModel, useMedia} from 'app/stores/hooks';
import {applyOpacity, BAR_MAX_FONT_SCALE, opacities, radii, sizes, spacing, useTheme} from 'app/theme';

function ElapsedTimeButton({startedAtMs}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const {scheduler} = useAppModel().services;
    const stopRecording = useMedia((media) => media.stopRecording);
    const [nowMs, setNowMs] = useState(() => scheduler.now());
    const elapsedText = formatDuration(Math.round((nowMs - startedAtMs) / 1000));

    useEffect(() => {
        const subscription = interval(1000, scheduler).subscribe(() => setNowMs(scheduler.now()));
        return () => subscription.unsubscribe();
    }, [scheduler]);

    return (
        <Touchable testID="recording-pill" aria-label={t('cdu.menu.stopRecording')} aria-valuetext={elapsedText} onPress={stopRecording} style={styles.hitArea}>
            <View style={[styles.pill, {backgroundColor: applyOpacity(colors.danger, opacities.tint)}]}>
                <Icon name="stop" size={16} color="danger" />
                <Text variant="label" color="danger" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} style={styles.time}>
                    {elapsedText}
                </Text>
            </View>
        </Touchable>
    );
}

/** The elapsed time of the recording, as a button that stops it. Renders nothing while not recording. */
export function RecordingPill() {
    const startedAtMs = useMedia((media) => media.recordingStartedAtMs);
    return startedAtMs === null ? null : <ElapsedTimeButton startedAtMs={startedAtMs} />;
}

const styles = StyleSheet.create({
    hitArea: {height: sizes.touchTarget, justifyContent: 'center', marginHorizontal: 2},
    pill: {height: 32, flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: 6, paddingRight: spacing.sm + 2, borderRadius: radii.pill},
    time: {fontVariant: ['tabular-nums']},
});
