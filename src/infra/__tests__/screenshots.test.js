import {captureRef, releaseCapture} from 'react-native-view-shot';
import {createScreenshots} from '../screenshots';

jest.mock('react-native-view-shot', () => ({captureRef: jest.fn(), releaseCapture: jest.fn()}));

const screenshots = createScreenshots();
const viewRef = {current: {}};

test.each(['/cache/unit.png', 'file:///cache/unit.png'])('returns a file URI for the result %s', async (result) => {
    captureRef.mockResolvedValue(result);
    expect(await screenshots.captureView(viewRef)).toBe('file:///cache/unit.png');
    expect(captureRef).toHaveBeenLastCalledWith(viewRef, {format: 'png', result: 'tmpfile', fileName: 'LineSelect-'});
});

test('reports a failed capture', async () => {
    captureRef.mockRejectedValue(new Error('No view'));
    await expect(screenshots.captureView(viewRef)).rejects.toMatchObject({name: 'ServiceError', code: 'failed'});
});

test('releases a screenshot by its path', () => {
    screenshots.deleteScreenshot('file:///cache/unit.png');
    expect(releaseCapture).toHaveBeenCalledWith('/cache/unit.png');
});
