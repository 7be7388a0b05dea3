import {getUnitBoxes} from '../unitBoxes';

const TABLET_LANDSCAPE = {width: 1180, height: 690, isTablet: true, isLandscape: true, arrangement: 'full'};

test('shares a landscape tablet between three units', () => {
    expect(getUnitBoxes({...TABLET_LANDSCAPE, unitCount: 3})).toEqual({isSideBySide: true, unitWidth: 390, unitHeight: 690, stride: 395, left: 0, top: 0});
});

test('limits the width of two units and centres them', () => {
    expect(getUnitBoxes({...TABLET_LANDSCAPE, height: 600, unitCount: 2})).toMatchObject({unitWidth: 510, left: 77});
});

test('pages the units of a phone in landscape', () => {
    expect(getUnitBoxes({...TABLET_LANDSCAPE, width: 750, height: 325, isTablet: false, unitCount: 2})).toMatchObject({isSideBySide: false, unitWidth: 750});
});

test('pages the units of a narrow tablet window', () => {
    expect(getUnitBoxes({...TABLET_LANDSCAPE, width: 780, unitCount: 3}).isSideBySide).toBe(false);
});

test('centres one unit on a tablet in portrait', () => {
    expect(getUnitBoxes({...TABLET_LANDSCAPE, width: 820, height: 1000, isLandscape: false, unitCount: 1})).toMatchObject({unitWidth: 720, left: 50});
});

test('centres a unit without a keypad in a tall area', () => {
    const phonePortrait = {width: 400, height: 764, isTablet: false, isLandscape: false, unitCount: 1};

    expect(getUnitBoxes({...phonePortrait, arrangement: 'display'})).toMatchObject({unitWidth: 400, unitHeight: 568, top: 98});
});
