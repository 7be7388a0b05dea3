import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_ROUTE_LENGTH} from 'core/entry/route';
import {EditSheet} from 'app/components';
import {useAppModel, useStoredRoute} from 'app/stores/hooks';
import {fonts} from 'app/theme';

/** Takes the route as pasted text. Saving another text clears the marks of the chips. */
export function RouteSheet() {
    const {t} = useTranslation();
    const {routeStore} = useAppModel();
    const storedText = useStoredRoute((route) => route.text);
    const [text, setText] = useState(storedText);

    return (
        <EditSheet
            title={t('entry.modes.route')}
            subtitle={t('entry.routeSheetHint')}
            fieldProps={{
                testID: 'route-input',
                label: t('entry.routeLabel'),
                placeholder: t('entry.routePlaceholder'),
                value: text,
                onChangeText: setText,
                multiline: true,
                autoCapitalize: 'characters',
                selectTextOnFocus: true,
                onSubmitEditing: undefined,
                inputStyle: styles.input,
            }}
            error={text.length > MAX_ROUTE_LENGTH ? t('entry.routeTooLong', {length: text.length, limit: MAX_ROUTE_LENGTH}) : null}
            isEdited={text !== storedText}
            saveLabel={t('entry.useRoute')}
            onSave={() => text !== storedText && routeStore.setState({text, typedIndexes: []})}
        />
    );
}

const styles = StyleSheet.create({
    input: {height: 132, fontFamily: fonts.display, fontSize: 14, textAlignVertical: 'top'},
});
