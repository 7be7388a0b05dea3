import {screen} from '@testing-library/react-native';
import * as displayRuns from 'core/layouts/displayRuns';
import * as spokenLabel from '../keys/spokenLabel';
import {createCduFrame, createInsFrame, renderUnit} from './renderUnit';
import {holdKey} from './unitDriver';

jest.useFakeTimers();

// Each render of a display row splits its text once, and each render of a key builds its label once.
const rowRenders = jest.spyOn(displayRuns, 'splitIntoRuns');
const keyRenders = jest.spyOn(spokenLabel, 'getSpokenLabel');

const ROWS = Array.from({length: 14}, (_, index) => `ROW ${index}`);

async function renderAndResetCounts(options = {frame: createCduFrame({rows: ROWS})}) {
    const unit = await renderUnit(options);
    rowRenders.mockClear();
    keyRenders.mockClear();
    return unit;
}

function getRenders() {
    return {rowCount: rowRenders.mock.calls.length, keyIds: keyRenders.mock.calls.map(([, {key}]) => key.id)};
}

test('renders one row and no key when one character changes', async () => {
    const {setFrame} = await renderAndResetCounts();
    await setFrame(createCduFrame({rows: ROWS.with(13, 'ROW 1X')}));
    expect(getRenders()).toEqual({rowCount: 1, keyIds: []});
});

test('renders no key when the whole page changes', async () => {
    const {setFrame} = await renderAndResetCounts();
    await setFrame(createCduFrame({rows: ROWS.map((row) => `NEW ${row}`)}));
    expect(getRenders()).toEqual({rowCount: 14, keyIds: []});
});

test('renders no key for the first frame', async () => {
    const {setFrame} = await renderAndResetCounts({});
    await setFrame(createCduFrame({rows: ROWS}));
    expect(getRenders().keyIds).toEqual([]);
});

test('renders only EXEC when its light changes', async () => {
    const {setFrame} = await renderAndResetCounts();
    await setFrame(createCduFrame({rows: ROWS, lamps: {exec: true}}));
    expect(getRenders()).toEqual({rowCount: 0, keyIds: ['EXEC']});
});

test('renders nothing for a frame of another position', async () => {
    const {setFrame} = await renderAndResetCounts();
    await setFrame(createCduFrame({rows: ['OTHER']}), 'copilot');
    expect(getRenders()).toEqual({rowCount: 0, keyIds: []});
});

test('renders no row and no other key for a press', async () => {
    await renderAndResetCounts();
    holdKey('pilot', 'K');
    expect(getRenders()).toEqual({rowCount: 0, keyIds: []});
});

test('renders no row and no key when the link state or the brightness changes', async () => {
    const {setProps} = await renderAndResetCounts();
    await setProps({linkState: 'stale', brightness: 0.5});
    expect(getRenders()).toEqual({rowCount: 0, keyIds: []});
});

test('renders no key when the CIVA digits change', async () => {
    const {setFrame} = await renderAndResetCounts({layoutId: 'civa', frame: createInsFrame({left: '302'})});
    await setFrame(createInsFrame({left: '301'}));
    expect(getRenders().keyIds).toEqual([]);
});

test('draws a CDU with fewer than 300 host views', async () => {
    await renderUnit({frame: createCduFrame({rows: ROWS})});
    expect(screen.root.findAll((node) => typeof node.type === 'string').length).toBeLessThan(300);
});
