import {parseRoute} from '../route';

const getIdentifiers = (text) =>
    parseRoute(text)
        .map(({identifier}) => identifier)
        .join(' ');

test.each([
    ['a flight planner', 'KSFO/28L SSTIK5 SUSEY DCT EBAYE/N0450F350 J501 BURGL'],
    ['lower case', 'ksfo/28l sstik5 susey dct ebaye/n0450f350 j501 burgl'],
    ['several lines', '\uFEFF KSFO/28L\tSSTIK5\r\nSUSEY  DCT\n\nEBAYE/N0450F350\u00A0J501 BURGL\n'],
    ['a leading speed and level', 'N0450F350 KSFO SSTIK5 SUSEY DIRECT EBAYE/M082F370 J501 BURGL/K0830S1130'],
    ['a US clearance', 'KSFO.SSTIK5.SUSEY..EBAYE.J501.BURGL'],
    ['commas and dashes', 'KSFO, SSTIK5, SUSEY – EBAYE → J501 - BURGL'],
    ['flight rules and a cruise climb', 'KSFO SSTIK5 SUSEY/N0120VFR IFR C/EBAYE/M082F290F350 J501 BURGL/FL350'],
])('reads the route from %s', (_, text) => {
    expect(getIdentifiers(text)).toBe('KSFO SSTIK5 SUSEY EBAYE J501 BURGL');
});

test("keeps an airport's runway apart", () => {
    expect(parseRoute('KSFO/28L')).toEqual([{identifier: 'KSFO', runway: '28L'}]);
});

test.each(['52N020W', '5230N02045W', 'N4730.5W12220.0', 'SEA330/20', 'SEA/20', '52/20', 'NATA'])('leaves the waypoint %s whole', (identifier) => {
    expect(getIdentifiers(identifier)).toBe(identifier);
});

test('removes the speed and level from decimal coordinates', () => {
    expect(getIdentifiers('N4730.5W12220.0/M082F350')).toBe('N4730.5W12220.0');
});

test('keeps a repeated airway', () => {
    expect(getIdentifiers('A J501 B J501 C')).toBe('A J501 B J501 C');
});

test('finds no item in blank text', () => {
    expect(parseRoute(' \n DCT ')).toEqual([]);
});
