import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {includesTier} from 'core/tiers/tiers';
import {useAppModel} from 'app/stores/hooks';

/**
 * The state of one visit to the Store. `products` has the status `loading`, `ready` or `failed`. `busyAction` names
 * the running action (a tier, `restore` or `redeem`), and `result` is the `{tone, text}` of the last one.
 */
export function useStoreSession() {
    const {t} = useTranslation();
    const {services, tierStore} = useAppModel();
    const {buyTier, restorePurchases, redeemCode, checkTier} = tierStore.getState();
    const [products, setProducts] = useState({status: 'loading'});
    const [busyAction, setBusyAction] = useState(null);
    const [pendingTier, setPendingTier] = useState(null);
    const [result, setResult] = useState(null);

    const describeError = useCallback((error) => (error.code === 'unreachable' ? t('store.unreachable') : error.message || t('store.failed')), [t]);

    const loadProducts = useCallback(() => {
        setProducts({status: 'loading'});
        services.billing.getProducts().then(
            (items) => setProducts({status: 'ready', priceByTier: Object.fromEntries(items.map(({tier, price}) => [tier, price]))}),
            (error) => setProducts({status: 'failed', errorText: describeError(error)}),
        );
    }, [services, describeError]);

    useEffect(loadProducts, [loadProducts]);
    useEffect(() => checkTier, [checkTier]);
    // A purchase, an approval and a redeemed code all end in a higher tier.
    useEffect(
        () =>
            tierStore.subscribe(({tier}, previous) => {
                if (!includesTier(previous.tier, tier)) {
                    setResult({tone: 'success', text: t('store.unlocked', {tier: t(`common.tiers.${tier}`)})});
                }
            }),
        [tierStore, t],
    );

    async function runAction(name, action) {
        setBusyAction(name);
        setResult(null);
        try {
            await action();
        } catch (error) {
            setResult({tone: 'danger', text: describeError(error)});
        }
        setBusyAction(null);
    }

    const buy = (tier) =>
        runAction(tier, async () => {
            if ((await buyTier(tier)) === 'pending') {
                setPendingTier(tier);
                setResult({tone: 'warning', text: t('store.pendingHint')});
            }
        });

    const restore = () =>
        runAction('restore', async () => {
            const tier = await restorePurchases();
            if (tier === 'free') {
                setResult({tone: 'textSecondary', text: t('store.nothingToRestore')});
            } else if (tier !== 'cancelled') {
                setResult({tone: 'success', text: t('store.restored', {tier: t(`common.tiers.${tier}`)})});
            }
        });

    return {products, busyAction, pendingTier, result, loadProducts, buy, restore, redeem: () => runAction('redeem', redeemCode)};
}
