import {memo, useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import {hasFlashingCells} from 'core/layouts/displayRuns';
import {createRect, toLocalRect} from 'core/layouts/rect';
import {useTheme} from 'app/theme';
import {unitStyles} from '../unitStyles';
import {useFrame} from '../useFrame';
import {createGridStyles} from './cellStyles';
import {DisplayRow} from './DisplayRow';
import {getGlassColor} from './Glass';

const FLASH_PHASE_MS = 500;

/** Returns true during every other phase while `isFlashing`. */
function useIsFlashOff(isFlashing) {
    const [isOff, setIsOff] = useState(false);
    useEffect(() => {
        if (isFlashing) {
            const timer = setInterval(() => setIsOff((wasOff) => !wasOff), FLASH_PHASE_MS);
            return () => {
                clearInterval(timer);
                setIsOff(false);
            };
        }
    }, [isFlashing]);
    return isOff;
}

function FrameRows({gridStyles}) {
    const frame = useFrame((currentFrame) => currentFrame);
    const isFlashOff = useIsFlashOff(frame?.effects?.some(hasFlashingCells) ?? false);
    return Array.from({length: gridStyles.grid.rowCount}, (_, index) => {
        const effects = frame?.effects?.[index] ?? '';
        return (
            <DisplayRow
                key={index}
                index={index}
                row={frame?.rows[index] ?? ''}
                styles={frame?.styles?.[index] ?? ''}
                effects={effects}
                hidesFlashingCells={isFlashOff && hasFlashingCells(effects)}
                gridStyles={gridStyles}
            />
        );
    });
}

/** The character grid of a CDU or an LTN-92. It pads and clips the frame to the layout's rows and columns. */
export const TextGrid = memo(function TextGridView({geometry, isGreen}) {
    const {unit} = useTheme();
    const {grid, glass} = geometry;
    const gridStyles = useMemo(
        () => createGridStyles({grid, unit, isGreen, glassColor: getGlassColor(unit, geometry, isGreen)}),
        [geometry, grid, unit, isGreen],
    );
    return (
        <View style={[unitStyles.absolute, toLocalRect(createRect(grid.left, grid.top, grid.width, grid.height), glass)]}>
            <FrameRows gridStyles={gridStyles} />
        </View>
    );
});
