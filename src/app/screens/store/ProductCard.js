import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {includesTier} from 'core/tiers/tiers';
import {Badge, Button, Card, Icon, Text} from 'app/components';
import {useTier} from 'app/stores/hooks';
import {applyOpacity, createGradientStyle, opacities, radii, spacing, useTheme} from 'app/theme';

function getButtonLabelKey({tier, currentTier, pendingTier}) {
    if (includesTier(currentTier, tier)) {
        return currentTier === tier ? 'store.currentPlan' : 'store.includedInPro';
    }
    return pendingTier === tier ? 'store.pending' : 'store.buy';
}

/** The offer for one paid `tier`. `session` is the result of `useStoreSession`. */
export function ProductCard({tier, session: {products, busyAction, pendingTier, buy}}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const currentTier = useTier((state) => state.tier);
    const tierName = t(`common.tiers.${tier}`);
    const isFeatured = tier === 'pro';
    const isOwned = includesTier(currentTier, tier);
    const price = products.priceByTier?.[tier];
    const buttonLabelKey = getButtonLabelKey({tier, currentTier, pendingTier});
    const canBuy = buttonLabelKey === 'store.buy' && price !== undefined && (busyAction === null || busyAction === tier);

    return (
        <View testID={`product-${tier}`} style={[styles.frame, isFeatured && {borderColor: colors.accent}]}>
            <Card style={[styles.card, isFeatured && createGradientStyle([applyOpacity(colors.accent, opacities.tint), applyOpacity(colors.accent, 0)])]}>
                <View style={styles.header}>
                    <Text role="heading" variant="title">
                        {tierName}
                    </Text>
                    {isFeatured && <Badge label={t('store.allAircraft')} />}
                    <View style={styles.fill} />
                    {products.status === 'loading' && !isOwned && (
                        <View role="progressbar" aria-label={t('store.loadingPrice')} style={[styles.pricePlaceholder, {backgroundColor: colors.track}]} />
                    )}
                    {!isOwned && price !== undefined && <Text variant="title">{price}</Text>}
                </View>
                <View style={styles.benefits}>
                    {t(`store.benefits.${tier}`, {returnObjects: true}).map((benefit) => (
                        <View key={benefit} style={styles.benefit}>
                            <Icon name="check" size={18} color={isFeatured ? 'accent' : 'success'} />
                            <Text variant="secondary" style={styles.fill}>
                                {benefit}
                            </Text>
                        </View>
                    ))}
                </View>
                {isOwned ? (
                    <View style={styles.benefit}>
                        <Badge label={t(buttonLabelKey)} color="success" />
                    </View>
                ) : (
                    <Button
                        variant={isFeatured ? 'primary' : 'secondary'}
                        label={t(buttonLabelKey, {tier: tierName})}
                        isBusy={busyAction === tier}
                        isDisabled={!canBuy}
                        onPress={() => buy(tier)}
                    />
                )}
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {margin: -1, borderWidth: 1, borderColor: 'transparent', borderRadius: radii.card + 1},
    card: {gap: spacing.sm + 2, paddingTop: spacing.md},
    header: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm},
    fill: {flex: 1},
    pricePlaceholder: {width: 68, height: 20, borderRadius: radii.keycap},
    benefits: {gap: spacing.xs},
    benefit: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
});
