import {formatCivaField, formatFromTo, stringifyCivaField} from '../civaField';
import {createSegmentPaths} from '../segmentPaths';

function formatText(text, side, selector) {
    return stringifyCivaField(formatCivaField({text, side, selector}));
}

test.each([
    ['TK/GS', '2684', '487', '268.4°', '487'],
    ['HDG/DA', '2710', 'L 03', '271.0°', 'L 03°'],
    ['XTK/TKE', 'R 15', 'L 05', 'R 1.5', 'L 05°'],
    ['POS', 'N52300', 'W020456', '52°30.0 N', '020°45.6 W'],
    ['WPT', '33568S', '151106E', '33°56.8 S', '151°10.6 E'],
    ['DIS/TIME', '302', '372', '302', '37.2'],
    ['WIND', '285', '64', '285°', '64'],
    ['DSRTK/STS', '268', '0 45', '268°', '0 45'],
])('punctuates the fields at %s', (selector, left, right, expectedLeft, expectedRight) => {
    expect([formatText(left, 'left', selector), formatText(right, 'right', selector)]).toEqual([expectedLeft, expectedRight]);
});

test.each(['2684', '52300', 'N523'])('adds no mark and no quantity to %s while the selector is unknown', (text) => {
    const field = formatCivaField({text, side: 'left', selector: null});
    expect(stringifyCivaField(field)).not.toMatch(/[.°]/);
    expect(field.quantity).toBeNull();
});

test('recognizes a complete coordinate without the selector', () => {
    expect(formatText('W020456', 'right', null)).toBe('020°45.6 W');
});

test('keeps the marks of a punctuated field, whatever the selector says', () => {
    expect(formatText('020.45.6', 'right', 'WIND')).toBe('020.45.6');
});

test('puts no mark on a blank cell', () => {
    expect(formatText('N5', 'left', 'POS')).toBe('5 N');
});

test.each([
    ['     487', '   487'],
    ['487     ', '487   '],
    ['12345678', '12345678'],
    ['', '      '],
])('fits "%s" into the right field without losing a digit', (text, expectedCharacters) => {
    const {cells} = formatCivaField({text, side: 'right', selector: null});
    expect(cells.map((cell) => cell.character).join('')).toBe(expectedCharacters);
});

test.each([
    [23, '2-3'],
    [1, '0-1'],
    [null, '   '],
])('shows wptDisplay %p as "%s"', (wptDisplay, expectedCharacters) => {
    const characters = formatFromTo(wptDisplay).map((cell) => cell.character);
    expect(characters.join('')).toBe(expectedCharacters);
});

test('lights different segments for each character, and none for an unknown one', () => {
    const getLitPath = (character) => createSegmentPaths([{character}]).litPath;
    const characters = [...'0123456789ALR-'];
    expect(new Set(characters.map(getLitPath)).size).toBe(characters.length);
    expect(getLitPath('?')).toBe('');
});
