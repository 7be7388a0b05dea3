import {catchError, defer, filter, merge, of, Subject, switchMap, takeUntil, timer} from 'rxjs';
import {createStore} from 'zustand';
import {ageEntitlement, createEntitlement, getEffectiveTier, isEntitlementExpired} from 'core/tiers/entitlement';
import {includesTier} from 'core/tiers/tiers';

// After this long without an answer from the store, the stored tier is shown as final.
const FIRST_CHECK_TIMEOUT_MS = 5000;

/**
 * Holds the tier in force, and checks it with the store at launch, on return to the foreground and after a purchase
 * made outside the app. `isTierConfirmed` is false while a tier without a purchase awaits its first check.
 */
export function createTierStore({services, entitlementStore}, lifetime) {
    const {billing, scheduler, isForeground$} = services;
    const checkRequests$ = new Subject();
    const purchases$ = new Subject();
    let hasChecked = false;
    let isRedeeming = false;

    function publishTier() {
        const {entitlement} = entitlementStore.getState();
        const tier = getEffectiveTier(entitlement);
        store.setState({tier, isTierConfirmed: hasChecked || tier !== 'free', isExpired: hasChecked && isEntitlementExpired(entitlement)});
    }

    function finishCheck() {
        hasChecked = true;
        publishTier();
    }

    function recordTier(tier, source) {
        entitlementStore.setState({entitlement: createEntitlement({tier, source, timeMs: scheduler.now()})});
        finishCheck();
    }

    function recordPurchase(tier, source) {
        purchases$.next();
        recordTier(tier, source);
    }

    function recordCheckedTier(tier) {
        const {entitlement} = entitlementStore.getState();
        const sourceOfChange = isRedeeming ? 'promo' : 'purchase';
        recordTier(tier, entitlement?.tier === tier ? entitlement.source : sourceOfChange);
    }

    function requestCurrentTier() {
        entitlementStore.setState(({entitlement}) => ({entitlement: entitlement && ageEntitlement(entitlement, scheduler.now())}));
        publishTier();
        // A purchase that completes meanwhile is newer than this answer.
        return defer(() => billing.currentTier()).pipe(
            catchError(() => of(null)),
            takeUntil(purchases$),
        );
    }

    const store = createStore((set, get) => ({
        tier: 'free',
        isTierConfirmed: false,
        isExpired: false,

        checkTier: () => checkRequests$.next(),

        async buyTier(tier) {
            isRedeeming = false;
            const result = await billing.buy(tier);
            if (result === 'purchased' && !includesTier(get().tier, tier)) {
                recordPurchase(tier, 'purchase');
            }
            return result;
        },

        async restorePurchases() {
            const result = await billing.restore();
            if (result !== 'cancelled') {
                recordPurchase(result, 'restore');
            }
            return result;
        },

        async redeemCode() {
            isRedeeming = true;
            await billing.redeem();
            checkRequests$.next();
        },
    }));

    const checks$ = merge(isForeground$.pipe(filter(Boolean)), billing.purchaseUpdates$, checkRequests$).pipe(switchMap(requestCurrentTier));
    lifetime.add(checks$.subscribe((tier) => (tier === null ? finishCheck() : recordCheckedTier(tier))));
    lifetime.add(timer(FIRST_CHECK_TIMEOUT_MS, scheduler).subscribe(finishCheck));
    publishTier();
    return store;
}
