import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from 'app/theme';
import {IconButton} from './IconButton';
import {Screen} from './Screen';
import {Text} from './Text';

/** A screen opened over the tabs, with a title and a back button. */
export function Subscreen({title, children}) {
    const {t} = useTranslation();
    const navigation = useNavigation();

    return (
        <Screen>
            <View style={styles.header}>
                <IconButton icon="arrow-left" color="text" label={t('common.back')} onPress={() => navigation.goBack()} />
                <Text role="heading" variant="title" style={styles.title}>
                    {title}
                </Text>
            </View>
            {children}
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: {width: '100%', maxWidth: sizes.pageWidth, alignSelf: 'center', flexDirection: 'row', alignItems: 'center', padding: spacing.xs},
    title: {flex: 1},
});
