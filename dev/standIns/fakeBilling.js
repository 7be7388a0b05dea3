import {firstValueFrom, Subject, timer} from 'rxjs';
import {ServiceError} from 'core/ports/services';
import {includesTier} from 'core/tiers/tiers';

const PRODUCTS = [
    {tier: 'plus', price: '$4.99'},
    {tier: 'pro', price: '$14.99'},
];

/**
 * The Billing port without a store. Assign to the returned `state` to choose its behaviour:
 * - `tier`: what this device knows. `accountTier`: what only a restore finds, as after a reinstall.
 * - `delayMs`: the duration of every call.
 * - `failure`: null, `unreachable`, or the store's error message.
 * - `buyResult`: `purchased`, `pending` or `cancelled`. `promoTier`: what a redeemed code gives.
 */
export function createFakeBilling({scheduler, ...initialState}) {
    const state = {tier: 'free', accountTier: 'free', delayMs: 0, failure: null, buyResult: 'purchased', promoTier: 'pro', ...initialState};
    const purchaseUpdates$ = new Subject();

    function createCall(getResult) {
        return async (...args) => {
            if (state.delayMs > 0) {
                await firstValueFrom(timer(state.delayMs, scheduler));
            }
            if (state.failure !== null) {
                throw new ServiceError(state.failure === 'unreachable' ? 'unreachable' : 'failed', state.failure);
            }
            return getResult(...args);
        };
    }

    function grantTier(tier) {
        state.tier = includesTier(state.tier, tier) ? state.tier : tier;
        return state.tier;
    }

    const billing = {
        purchaseUpdates$,
        getProducts: createCall(() => PRODUCTS),
        currentTier: createCall(() => state.tier),
        restore: createCall(() => grantTier(state.accountTier)),
        buy: createCall((tier) => {
            if (state.buyResult === 'purchased') {
                grantTier(tier);
            }
            return state.buyResult;
        }),
        redeem: createCall(() => {
            grantTier(state.promoTier);
        }),
    };

    /** Changes the tier outside the app, as an approval or a refund does. */
    function setTier(tier) {
        state.tier = tier;
        purchaseUpdates$.next();
    }

    return {billing, state, setTier};
}
