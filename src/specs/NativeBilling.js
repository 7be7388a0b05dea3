// @flow strict-local
import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type StoreProduct = {productId: string, price: string};

/** StoreKit 2 and Play Billing. Every method rejects with the code `unreachable` or `failed`. */
export interface Spec extends TurboModule {
    /** Omits the ids that the store does not know. */
    getProducts(productIds: Array<string>): Promise<Array<StoreProduct>>;
    /** Resolves with `purchased`, `pending` or `cancelled`. */
    purchaseProduct(productId: string): Promise<string>;
    /** Lists verified, paid and unrefunded purchases. The store may answer from its cache on the device. */
    getOwnedProductIds(): Promise<Array<string>>;
    /** Refreshes that cache. Resolves with false if the user cancels the store's sign-in. */
    synchronizePurchases(): Promise<boolean>;
    openCodeRedemption(): Promise<void>;
    /** Fires for a transaction that is not the result of `purchaseProduct`. */
    +onPurchasesUpdated: CodegenTypes.EventEmitter<void>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('NativeBilling'): Spec);
