import {parseManualAddress, parsePort} from '../manualAddress';

test.each([
    '192.168.1.20',
    '  192.168.1.20\n',
    '192,168,1,20',
    '192. 168. 1. 20',
    '192.168.001.020',
    '１９２．１６８．１．２０',
    '192。168。1。20',
    '\u202a192.168.1.20\u202c',
])('reads %j as the clean address', (addressText) => {
    expect(parseManualAddress({addressText, portText: '49801'})).toEqual({
        endpoint: {address: '192.168.1.20', port: 49801},
        isAddressValid: true,
        isPortValid: true,
    });
});

test.each([
    '',
    '300.1.1.1',
    '192.168.1',
    '192.168.1.2.3',
    '192.168..2',
    '192.168.1.2 0',
    '192.168.1.-2',
    '0x7f.0.0.1',
    '1e2.0.0.1',
    'sim-pc.local',
    '::1',
    '0.0.0.0',
    '224.0.0.1',
    '239.255.255.250',
    '255.255.255.255',
    '192.168.1.255',
    '192.168.1.20:',
    '192.168.1.20:70000',
    '192.168.1.20:1:2',
])('rejects the address %j', (addressText) => {
    expect(parseManualAddress({addressText, portText: '49801'})).toEqual({endpoint: null, isAddressValid: false, isPortValid: true});
});

test('accepts a host number of 255 where subnets are usually larger than /24', () => {
    expect(parseManualAddress({addressText: '10.0.1.255', portText: '49801'}).isAddressValid).toBe(true);
});

test.each(['10.0.0.5:5000', '10.0.0.5：５０００'])('the port in %j overrides the port field', (addressText) => {
    expect(parseManualAddress({addressText, portText: 'x'}).endpoint).toEqual({address: '10.0.0.5', port: 5000});
});

test('a blank port field selects the default port', () => {
    expect(parseManualAddress({addressText: '10.0.0.5', portText: ' '}).endpoint.port).toBe(49801);
});

test('an invalid port is reported apart from the address', () => {
    expect(parseManualAddress({addressText: '10.0.0.5', portText: '0'})).toEqual({endpoint: null, isAddressValid: true, isPortValid: false});
});

test.each([
    ['1', 1],
    [' 65535 ', 65535],
    ['０８０', 80],
    ['', null],
    ['0', null],
    ['65536', null],
    ['80.5', null],
    ['-80', null],
    ['8 0', null],
])('parsePort(%j) returns %j', (text, expectedPort) => {
    expect(parsePort(text)).toBe(expectedPort);
});
