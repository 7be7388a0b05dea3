import {getLayout} from 'core/layouts';
import {mapTextToKeys} from '../characterKeys';

test.each([
    ['modern', 'kSe4', ['K', 'S', 'E', '4']],
    ['modern', '. /', ['DOT', 'SP', 'SLASH']],
    ['modern', '-5', ['PLUS_MINUS', '5']],
    ['modern', '+5', ['PLUS_MINUS', 'PLUS_MINUS', '5']],
    ['md11', '+-', ['PLUS', 'MINUS']],
    ['airbus', 'Ａ１–', ['A', '1', 'PLUS_MINUS']],
])('maps text on the %s layout: %j', (layoutId, text, keyIds) => {
    expect(mapTextToKeys(text, getLayout(layoutId))).toEqual({keyIds, missingCharacters: []});
});

test('names each character without a key once', () => {
    expect(mapTextToKeys('Ü*A*😀', getLayout('modern')).missingCharacters).toEqual(['Ü', '*', '😀']);
});
