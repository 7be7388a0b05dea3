import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {parseManualAddress} from 'core/connection/manualAddress';
import {DEFAULT_PLUGIN_PORT} from 'core/protocol/constants';
import {Button, Card, StatusMessage, TextField} from 'app/components';
import {spacing} from 'app/theme';

const FOUR_NUMBERS_PATTERN = /^\D*\d+(\D+\d+){3}/;

/** The address and port fields. `onConnect` receives a valid `{address, port}`. */
export function ManualAddressForm({onConnect, onFocusChange}) {
    const {t} = useTranslation();
    const [addressText, setAddressText] = useState('');
    const [portText, setPortText] = useState(String(DEFAULT_PLUGIN_PORT));
    const [isTypingAddress, setIsTypingAddress] = useState(false);
    const {endpoint, isAddressValid, isPortValid} = parseManualAddress({addressText, portText});

    // An address that is still being typed is not wrong yet.
    const isAddressIncomplete = addressText.trim() === '' || (isTypingAddress && !FOUR_NUMBERS_PATTERN.test(addressText));
    const hasAddressError = !isAddressValid && !isAddressIncomplete;
    const submitForm = () => endpoint && onConnect(endpoint);

    function handleAddressFocus(isFocused) {
        setIsTypingAddress(isFocused);
        onFocusChange(isFocused);
    }

    return (
        <Card>
            <View style={styles.fields}>
                <TextField
                    testID="manual-address"
                    label={t('discovery.manual.address')}
                    placeholder={t('discovery.manual.addressPlaceholder')}
                    keyboardType="decimal-pad"
                    value={addressText}
                    onChangeText={setAddressText}
                    onFocus={() => handleAddressFocus(true)}
                    onBlur={() => handleAddressFocus(false)}
                    onSubmitEditing={submitForm}
                    isInvalid={hasAddressError}
                    style={styles.address}
                />
                <TextField
                    testID="manual-port"
                    label={t('discovery.manual.port')}
                    keyboardType="number-pad"
                    value={portText}
                    onChangeText={setPortText}
                    onFocus={() => onFocusChange(true)}
                    onBlur={() => onFocusChange(false)}
                    onSubmitEditing={submitForm}
                    isInvalid={!isPortValid}
                    style={styles.port}
                />
            </View>
            {hasAddressError && <StatusMessage text={t('discovery.manual.addressError')} />}
            {!isPortValid && <StatusMessage text={t('common.portError')} />}
            <Button testID="manual-connect" label={t('discovery.manual.connect')} isDisabled={endpoint === null} onPress={submitForm} />
        </Card>
    );
}

const styles = StyleSheet.create({
    fields: {flexDirection: 'row', gap: spacing.sm},
    address: {flex: 7},
    port: {flex: 3, minWidth: 84},
});
