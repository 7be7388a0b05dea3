import Share from 'react-native-share';
import {createSharing} from '../sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const sharing = createSharing();
const uri = 'file:///cache/media';

test.each([
    ['image', 'image/png'],
    ['video', 'video/mp4'],
])('shares the kind %s as %s', async (kind, type) => {
    Share.open.mockResolvedValue({success: true});
    expect(await sharing.shareFile({uri, kind})).toBe('shared');
    expect(Share.open).toHaveBeenLastCalledWith({url: uri, type, failOnCancel: false});
});

test('reports a dismissed sheet as cancelled', async () => {
    Share.open.mockResolvedValue({success: false, dismissedAction: true});
    expect(await sharing.shareFile({uri, kind: 'image'})).toBe('cancelled');
});

test('reports a failure', async () => {
    Share.open.mockRejectedValue(new Error('No activity'));
    await expect(sharing.shareFile({uri, kind: 'image'})).rejects.toMatchObject({name: 'ServiceError', code: 'failed'});
});
