import {findTextEdit} from '../textEdit';

test.each([
    ['KS', 'KSE', '', 'E'],
    ['LL', 'LLL', '', 'L'],
    ['KSE', 'KS', 'E', ''],
    ['KEA', 'KSEA', '', 'S'],
    ['KSFO', 'KSEA', 'FO', 'EA'],
    ['KSEA', 'KSEA', '', ''],
])('finds the edit from %j to %j', (previousText, text, deletedText, insertedText) => {
    expect(findTextEdit(previousText, text)).toEqual({deletedText, insertedText});
});
