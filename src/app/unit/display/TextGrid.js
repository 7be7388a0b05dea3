import {memo, useMemo} from 'react';
import {View} from 'react-native';
import {createRect, toLocalRect} from 'core/layouts/rect';
import {useTheme} from 'app/theme';
import {unitStyles} from '../unitStyles';
import {useFrame} from '../useFrame';
import {createGridStyles} from './cellStyles';
import {DisplayRow} from './DisplayRow';
import {getGlassColor} from './Glass';

function FrameRows({rowCount, gridStyles}) {
    const frame = useFrame((currentFrame) => currentFrame);
    return Array.from({length: rowCount}, (_, index) => (
        <DisplayRow
            key={index}
            row={frame?.rows[index] ?? ''}
            styles={frame?.styles?.[index] ?? ''}
            effects={frame?.effects?.[index] ?? ''}
            gridStyles={gridStyles}
        />
    ));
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
            <FrameRows rowCount={grid.rowCount} gridStyles={gridStyles} />
        </View>
    );
});
