import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/**
 * Holds back every way of closing the current route while `hasUnsavedWork`, so that the route can ask first.
 * `closeRoute` closes it without asking.
 */
export function useDiscardGuard(hasUnsavedWork) {
    const navigation = useNavigation();
    const [phase, setPhase] = useState('editing');

    usePreventRemove(hasUnsavedWork && phase !== 'closing', () => setPhase('confirming'));
    useEffect(() => {
        if (phase === 'closing') {
            navigation.goBack();
        }
    }, [phase, navigation]);

    return {isConfirming: phase === 'confirming', cancelClose: () => setPhase('editing'), closeRoute: () => setPhase('closing')};
}
