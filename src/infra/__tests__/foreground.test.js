import {AppState} from 'react-native';
import {observeForeground} from '../foreground';

test('emits the state at subscription, then each move to or from the background', () => {
    const isForeground$ = observeForeground();
    const values = [];
    AppState.currentState = 'background';
    isForeground$.subscribe((value) => values.push(value));
    ['active', 'inactive', 'active', 'inactive', 'background'].forEach((state) => AppState.addEventListener.mock.lastCall[1](state));
    expect(values).toEqual([false, true, false]);
});

test('removes its listener when it is unsubscribed', () => {
    const remove = jest.fn();
    AppState.addEventListener.mockReturnValueOnce({remove});
    observeForeground().subscribe().unsubscribe();
    expect(remove).toHaveBeenCalledTimes(1);
});
