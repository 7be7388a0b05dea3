import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, Line, LinearGradient, Path, Stop} from 'react-native-svg';
import {MAX_HISTORY_LENGTH} from 'core/connection/trafficMeter';
import {Text} from 'app/components';
import {spacing, useTheme} from 'app/theme';

const HEIGHT = 56;
const MARGIN = 5;
// Keeps the jitter of a good network from filling the whole height.
const MIN_SCALE_MS = 20;

/** Returns runs of consecutive points, newest at the right edge. A second without a sample ends a run. */
function getPointRuns(samplesMs, width, scaleMs) {
    const runs = [[]];
    samplesMs.forEach((sampleMs, index) => {
        if (sampleMs === null) {
            runs.push([]);
            return;
        }
        const x = ((MAX_HISTORY_LENGTH - samplesMs.length + index) / (MAX_HISTORY_LENGTH - 1)) * (width - MARGIN);
        runs.at(-1).push([x, HEIGHT - MARGIN - (sampleMs / scaleMs) * (HEIGHT - 2 * MARGIN)]);
    });
    return runs.filter((run) => run.length > 0);
}

/** The round-trip latency of the last 60 seconds. `samplesMs` has one value or null for each second, oldest first. */
export function LatencyGraph({samplesMs}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const [width, setWidth] = useState(0);
    const measuredSamplesMs = samplesMs.filter((sampleMs) => sampleMs !== null);
    const peakMs = Math.max(0, ...measuredSamplesMs);
    const runs = getPointRuns(samplesMs, width, Math.max(peakMs, MIN_SCALE_MS));
    const lastPoint = runs.at(-1)?.at(-1);

    return (
        <View style={styles.graph}>
            <View aria-hidden style={styles.plot} onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
                <Svg width={width} height={HEIGHT}>
                    <Defs>
                        <LinearGradient id="latencyArea" x1="0" y1="0" x2="0" y2="1">
                            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.3} />
                            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
                        </LinearGradient>
                    </Defs>
                    <Line x1={0} x2={width} y1={0.5} y2={0.5} stroke={colors.border} />
                    <Line x1={0} x2={width} y1={HEIGHT - 0.5} y2={HEIGHT - 0.5} stroke={colors.border} strokeOpacity={0.5} />
                    {lastPoint && (
                        <>
                            <Path d={runs.map((run) => `M${run[0][0]},${HEIGHT}L${run.join('L')}V${HEIGHT}Z`).join('')} fill="url(#latencyArea)" />
                            <Path
                                d={runs.map((run) => `M${run.join('L')}`).join('')}
                                fill="none"
                                stroke={colors.accent}
                                strokeWidth={1.75}
                                strokeLinejoin="round"
                            />
                            <Circle cx={lastPoint[0]} cy={lastPoint[1]} r={3.5} fill={colors.accent} />
                        </>
                    )}
                </Svg>
            </View>
            <View style={styles.captions}>
                <Text variant="caption" color="textSecondary">
                    {t('connection.graphPeriod')}
                </Text>
                {measuredSamplesMs.length > 0 && (
                    <Text variant="caption" color="textSecondary">
                        {t('connection.peak', {milliseconds: peakMs})}
                    </Text>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    graph: {gap: spacing.xs},
    plot: {height: HEIGHT, overflow: 'hidden'},
    captions: {flexDirection: 'row', justifyContent: 'space-between'},
});
