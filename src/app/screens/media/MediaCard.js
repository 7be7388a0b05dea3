import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {formatDuration} from 'core/media/recording';
import {Card, Icon, Text} from 'app/components';
import {radii, spacing, useTheme} from 'app/theme';

const WINDOW_HEIGHT_SHARE = 0.42;

/** A screenshot, or a recording's poster with its duration. */
export function MediaCard({item}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const {height} = useWindowDimensions();
    const imageUri = item.kind === 'image' ? item.uri : item.posterUri;

    return (
        <Card style={[styles.card, {height: height * WINDOW_HEIGHT_SHARE}]}>
            {imageUri ? (
                <Image
                    testID="media-image"
                    accessible
                    aria-label={t(`media.kinds.${item.kind}`)}
                    source={{uri: imageUri}}
                    resizeMode="contain"
                    style={styles.image}
                />
            ) : (
                <Icon name="video-outline" size={48} />
            )}
            {item.kind === 'video' && (
                <View style={[styles.duration, {backgroundColor: colors.surfaceElevated}]}>
                    <Icon name="video-outline" size={16} color="text" />
                    <Text testID="media-duration" variant="label">
                        {formatDuration(Math.round(item.durationS))}
                    </Text>
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {alignItems: 'center', justifyContent: 'center', padding: spacing.md},
    image: {width: '100%', height: '100%'},
    duration: {
        position: 'absolute',
        right: spacing.sm,
        bottom: spacing.sm,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm + 2,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
    },
});
