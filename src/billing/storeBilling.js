import {Observable} from 'rxjs';
import {ServiceError} from 'core/ports/services';
import NativeBilling from '../specs/NativeBilling';

/** The non-consumable products, in ascending order of tier. Both stores use the same ids. */
const PRODUCT_IDS = {plus: 'com.lineselect.app.plus', pro: 'com.lineselect.app.pro'};
const PAID_TIERS = Object.keys(PRODUCT_IDS);

function throwServiceError(error) {
    throw new ServiceError(error.code === 'unreachable' ? 'unreachable' : 'failed', error.message);
}

function queryStoreProducts() {
    return NativeBilling.getProducts(Object.values(PRODUCT_IDS)).catch(throwServiceError);
}

async function getProducts() {
    const storeProducts = await queryStoreProducts();
    const products = PAID_TIERS.flatMap((tier) => storeProducts.filter(({productId}) => productId === PRODUCT_IDS[tier]).map(({price}) => ({tier, price})));
    if (products.length === 0) {
        throw new ServiceError('unreachable', 'The store returned none of the products.');
    }
    return products;
}

async function buy(tier) {
    if (!PAID_TIERS.includes(tier)) {
        throw new ServiceError('failed', `No product exists for tier "${tier}".`);
    }
    return NativeBilling.purchaseProduct(PRODUCT_IDS[tier]).catch(throwServiceError);
}

/** Offline, both stores list purchases from their cache without an error, so a product query tests whether the store is reachable. */
async function currentTier() {
    const ownedProductIds = await NativeBilling.getOwnedProductIds().catch(throwServiceError);
    const highestTier = PAID_TIERS.filter((tier) => ownedProductIds.includes(PRODUCT_IDS[tier])).pop();
    if (highestTier) {
        // An empty result is accepted, because a purchase remains valid after its product is withdrawn from sale.
        await queryStoreProducts();
        return highestTier;
    }
    await getProducts();
    return 'free';
}

async function restore() {
    const isSynchronized = await NativeBilling.synchronizePurchases().catch(throwServiceError);
    return isSynchronized ? currentTier() : 'cancelled';
}

async function redeem() {
    await NativeBilling.openCodeRedemption().catch(throwServiceError);
}

/** The `Billing` port over the App Store and Google Play. */
export function createStoreBilling() {
    const purchaseUpdates$ = new Observable((subscriber) => {
        const subscription = NativeBilling.onPurchasesUpdated(() => subscriber.next());
        return () => subscription.remove();
    });
    return {getProducts, buy, restore, redeem, currentTier, purchaseUpdates$};
}
