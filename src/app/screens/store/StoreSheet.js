import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Badge, LinkRow, ListCard, ListRow, Sheet, StatusMessage, TextButton} from 'app/components';
import {useHasElapsed} from 'app/hooks/useHasElapsed';
import {useTier} from 'app/stores/hooks';
import {spacing, useTheme} from 'app/theme';
import {ProductCard} from './ProductCard';
import {useStoreSession} from './useStoreSession';

// A locked key opens the sheet under a finger that may still be typing. Its next taps must not buy anything or close the sheet.
const TOUCH_GUARD_MS = 600;

function StoreAction({name, session}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    return (
        <View style={styles.action}>
            {session.busyAction === name && <ActivityIndicator color={colors.accent} />}
            <TextButton label={t(`store.${name}`)} isDisabled={session.busyAction !== null} onPress={session[name]} style={styles.actionButton} />
        </View>
    );
}

export function StoreSheet({navigation}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const tier = useTier((state) => state.tier);
    const isExpired = useTier((state) => state.isExpired);
    const session = useStoreSession();
    const {products, result} = session;
    const acceptsTouches = useHasElapsed(TOUCH_GUARD_MS);

    // The footer stays in view, so a result is seen wherever the sheet is scrolled to.
    const footer = (
        <>
            {result && <StatusMessage {...result} />}
            {products.status === 'failed' && (
                <View style={styles.line}>
                    <StatusMessage text={products.errorText} style={styles.fill} />
                    <TextButton label={t('common.tryAgain')} onPress={session.loadProducts} />
                </View>
            )}
            <View style={styles.line}>
                <StoreAction name="restore" session={session} />
                <View style={[styles.separator, {backgroundColor: colors.border}]} />
                <StoreAction name="redeem" session={session} />
            </View>
        </>
    );

    return (
        <>
            <Sheet testID="store-sheet" title={t(tier === 'pro' ? 'store.ownedTitle' : 'store.title')} subtitle={t('store.subtitle')} footer={footer}>
                {isExpired && <StatusMessage tone="warning" text={t('store.expired')} />}
                <ListCard>
                    <ListRow
                        testID="current-tier"
                        title={t('store.yourPlan')}
                        subtitle={t(`store.planSummaries.${tier}`)}
                        trailing={<Badge label={t(`common.tiers.${tier}`)} color={tier === 'free' ? 'textSecondary' : 'success'} />}
                        style={styles.plan}
                    />
                    <LinkRow title={t('aircraft.title')} onPress={() => navigation.navigate('Aircraft')} style={styles.aircraftLink} />
                </ListCard>
                <ProductCard tier="plus" session={session} />
                <ProductCard tier="pro" session={session} />
            </Sheet>
            {!acceptsTouches && <View testID="touch-guard" collapsable={false} style={StyleSheet.absoluteFill} />}
        </>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
    plan: {minHeight: 58},
    aircraftLink: {minHeight: 44},
    line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    action: {flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs},
    actionButton: {flexShrink: 1},
    separator: {width: 1, height: spacing.lg},
});
