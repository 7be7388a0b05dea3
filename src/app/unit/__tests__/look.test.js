import {StyleSheet} from 'react-native';
/* eslint-disable @react-native/no-deep-imports -- The phone's style parsers have no public export. */
import processBackgroundImage from 'react-native/Libraries/StyleSheet/processBackgroundImage';
import processBoxShadow from 'react-native/Libraries/StyleSheet/processBoxShadow';
/* eslint-enable @react-native/no-deep-imports */
import {screen} from '@testing-library/react-native';
import {getLayout, LAYOUT_IDS} from 'core/layouts';
import {i18n} from 'app/strings/i18n';
import {themes} from 'app/theme';
import {renderUnit} from './renderUnit';
import {holdKey} from './unitDriver';

jest.useFakeTimers();

function collectStyleValues(property) {
    const hostElements = screen.root.findAll((node) => typeof node.type === 'string');
    return [...new Set(hostElements.map((element) => StyleSheet.flatten(element.props.style)?.[property]).filter(Boolean))];
}

// The phone silently drops a gradient or a shadow that it cannot parse, while a browser may still draw it.
describe.each(Object.keys(themes))('%s preset', (preset) => {
    test.each([
        ['modern', false],
        ['civa', true],
    ])('uses only gradients and shadows that React Native parses on the %s layout', async (layoutId, highlightsTaps) => {
        await renderUnit({layoutId, preset, highlightsTaps});
        holdKey('pilot', '0');
        const [gradients, shadows] = ['experimental_backgroundImage', 'boxShadow'].map(collectStyleValues);
        expect(Math.min(gradients.length, shadows.length)).toBeGreaterThan(3);
        expect(gradients.filter((gradient) => processBackgroundImage(gradient).length === 0)).toEqual([]);
        expect(shadows.filter((shadow) => processBoxShadow(shadow).length === 0)).toEqual([]);
    });

    test('has a panel gradient for every layout', () => {
        expect(LAYOUT_IDS.filter((id) => themes[preset].unit.panels[getLayout(id).palette]?.length !== 2)).toEqual([]);
    });
});

test('names every layout for the picker', () => {
    expect(LAYOUT_IDS.filter((id) => !i18n.exists(`unit.layoutNames.${id}`))).toEqual([]);
});
