import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RECORDING_FRAME_RATES, RECORDING_RESOLUTIONS} from 'core/storage/preferences';
import {Icon, ListCard, ListRow, OptionRow, Section, SegmentedControl, Sheet, StatusMessage, Text, TextButton, ToggleRow} from 'app/components';
import {useAppModel, useMedia, usePreferences} from 'app/stores/hooks';
import {spacing} from 'app/theme';
import {usePermissionStatus} from './usePermissionStatus';

function useRecordingPreferences() {
    const {preferencesStore} = useAppModel();
    const updateRecording = (changes) => preferencesStore.setState(({recording}) => ({recording: {...recording, ...changes}}));
    return [usePreferences(({recording}) => recording), updateRecording];
}

function CameraOptions() {
    const {t} = useTranslation();
    const {camera, device} = useAppModel().services;
    const [recording, updateRecording] = useRecordingPreferences();
    const [permission, setPermission] = usePermissionStatus(camera);
    const isBlocked = permission === 'denied' || permission === 'unavailable';
    const isFrontCamera = recording.camera === 'frontCamera' && !isBlocked;

    async function chooseFrontCamera() {
        const result = await camera.requestPermission().catch(() => 'unavailable');
        setPermission(result);
        if (result === 'granted') {
            updateRecording({camera: 'frontCamera'});
        }
    }

    return (
        <ListCard>
            <OptionRow
                leading={<Icon name="cellphone" color="accent" />}
                title={t('media.screenOnly')}
                isSelected={!isFrontCamera}
                onPress={() => updateRecording({camera: 'screenOnly'})}
            />
            {isBlocked ? (
                <ListRow
                    leading={<Icon name="account-box-outline" />}
                    title={t('media.frontCamera')}
                    titleColor="textSecondary"
                    subtitle={t(`media.cameraProblems.${permission}`)}
                    trailing={permission === 'denied' && <TextButton variant="label" label={t('common.openSettings')} onPress={() => device.openSettings()} />}
                />
            ) : (
                <OptionRow
                    leading={<Icon name="account-box-outline" color="accent" />}
                    title={t('media.frontCamera')}
                    isSelected={isFrontCamera}
                    onPress={chooseFrontCamera}
                />
            )}
        </ListCard>
    );
}

function Footnote({text}) {
    const {t} = useTranslation();
    const isRecording = useMedia(({recordingStatus}) => recordingStatus !== 'idle');
    return (
        <>
            {isRecording && <StatusMessage tone="warning" text={t('media.appliesToNextRecording')} />}
            <Text variant="caption" color="textSecondary" style={styles.footnote}>
                {text}
            </Text>
        </>
    );
}

function ChoiceRow({title, values, formatValue = String, value, onChange}) {
    const options = values.map((optionValue) => ({value: optionValue, label: formatValue(optionValue)}));
    return <ListRow title={title} trailing={<SegmentedControl label={title} options={options} value={value} onChange={onChange} />} />;
}

export function CameraSettingsSheet() {
    const {t} = useTranslation();
    return (
        <Sheet title={t('cdu.menu.cameraSettings')}>
            <CameraOptions />
            <Footnote text={t('media.cameraHint')} />
        </Sheet>
    );
}

export function RecordingSettingsSheet() {
    const {t} = useTranslation();
    const [recording, updateRecording] = useRecordingPreferences();

    return (
        <Sheet title={t('cdu.menu.recordingSettings')}>
            <Section title={t('media.camera')}>
                <CameraOptions />
            </Section>
            <Section title={t('media.video')}>
                <ListCard>
                    <ChoiceRow title={t('media.resolution')} values={RECORDING_RESOLUTIONS} value={recording.res} onChange={(res) => updateRecording({res})} />
                    <ChoiceRow
                        title={t('media.frameRate')}
                        values={RECORDING_FRAME_RATES}
                        formatValue={(fps) => t('media.fps', {fps})}
                        value={recording.fps}
                        onChange={(fps) => updateRecording({fps})}
                    />
                    <ToggleRow title={t('media.highlightTaps')} value={recording.showTaps} onChange={(showTaps) => updateRecording({showTaps})} />
                </ListCard>
            </Section>
            <Footnote text={t('media.limits')} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    footnote: {paddingHorizontal: spacing.xs},
});
