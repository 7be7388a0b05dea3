import {StyleSheet} from 'react-native';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {Text} from './Text';

/** A row that opens another screen, with its current `value`. */
export function LinkRow({value, ...rowProps}) {
    const trailing = (
        <>
            {value !== undefined && (
                <Text color="textSecondary" numberOfLines={1} style={styles.value}>
                    {value}
                </Text>
            )}
            <Icon name="chevron-right" />
        </>
    );
    return <ListRow trailing={trailing} {...rowProps} />;
}

const styles = StyleSheet.create({
    value: {maxWidth: '55%'},
});
