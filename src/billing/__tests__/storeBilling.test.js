import NativeBilling from '../../specs/NativeBilling';
import {createStoreBilling} from '../storeBilling';

jest.mock('../../specs/NativeBilling', () => ({
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    getOwnedProductIds: jest.fn(),
    synchronizePurchases: jest.fn(),
    openCodeRedemption: jest.fn(),
    onPurchasesUpdated: jest.fn(),
}));

const PLUS_ID = 'com.lineselect.app.plus';
const PRO_ID = 'com.lineselect.app.pro';
const billing = createStoreBilling();

beforeEach(() => {
    jest.resetAllMocks();
    NativeBilling.getProducts.mockResolvedValue([
        {productId: PRO_ID, price: '19,99 €'},
        {productId: PLUS_ID, price: '7,99 €'},
    ]);
    NativeBilling.getOwnedProductIds.mockResolvedValue([]);
    NativeBilling.synchronizePurchases.mockResolvedValue(true);
});

test("lists the store's prices in order of tier", async () => {
    expect(await billing.getProducts()).toEqual([
        {tier: 'plus', price: '7,99 €'},
        {tier: 'pro', price: '19,99 €'},
    ]);
    expect(NativeBilling.getProducts).toHaveBeenCalledWith([PLUS_ID, PRO_ID]);
});

test.each(['purchased', 'pending', 'cancelled'])("buys the tier's product and returns the outcome %s", async (outcome) => {
    NativeBilling.purchaseProduct.mockResolvedValue(outcome);
    expect(await billing.buy('pro')).toBe(outcome);
    expect(NativeBilling.purchaseProduct).toHaveBeenCalledWith(PRO_ID);
});

test('refuses to buy the free tier', async () => {
    await expect(billing.buy('free')).rejects.toMatchObject({code: 'failed'});
    expect(NativeBilling.purchaseProduct).not.toHaveBeenCalled();
});

test.each([
    [[], 'free'],
    [['com.example.other'], 'free'],
    [[PLUS_ID], 'plus'],
    [[PRO_ID], 'pro'],
    [[PRO_ID, PLUS_ID], 'pro'],
])('the products %j give the tier %s', async (productIds, expectedTier) => {
    NativeBilling.getOwnedProductIds.mockResolvedValue(productIds);
    expect(await billing.currentTier()).toBe(expectedTier);
});

test('rejects instead of answering free when the store is unreachable', async () => {
    NativeBilling.getProducts.mockRejectedValue({code: 'unreachable', message: 'Offline'});
    await expect(billing.currentTier()).rejects.toMatchObject({code: 'unreachable'});
});

test('rejects instead of answering free when the store lists no product', async () => {
    NativeBilling.getProducts.mockResolvedValue([]);
    await expect(billing.currentTier()).rejects.toMatchObject({code: 'unreachable'});
});

test("rejects instead of confirming a tier from the store's cache when the store is unreachable", async () => {
    NativeBilling.getOwnedProductIds.mockResolvedValue([PLUS_ID]);
    NativeBilling.getProducts.mockRejectedValue({code: 'unreachable', message: 'Offline'});
    await expect(billing.currentTier()).rejects.toMatchObject({code: 'unreachable'});
});

test('confirms an owned tier after the products are withdrawn from sale', async () => {
    NativeBilling.getOwnedProductIds.mockResolvedValue([PLUS_ID]);
    NativeBilling.getProducts.mockResolvedValue([]);
    expect(await billing.currentTier()).toBe('plus');
});

test('restores the tier that is owned after the synchronization', async () => {
    NativeBilling.synchronizePurchases.mockImplementation(async () => {
        NativeBilling.getOwnedProductIds.mockResolvedValue([PLUS_ID]);
        return true;
    });
    expect(await billing.restore()).toBe('plus');
});

test('reports a cancelled restore', async () => {
    NativeBilling.synchronizePurchases.mockResolvedValue(false);
    expect(await billing.restore()).toBe('cancelled');
});

describe.each([
    ['getProducts', 'getProducts'],
    ['buy', 'purchaseProduct'],
    ['restore', 'synchronizePurchases'],
    ['redeem', 'openCodeRedemption'],
    ['currentTier', 'getOwnedProductIds'],
])('%s', (methodName, nativeMethodName) => {
    test.each([
        ['unreachable', 'unreachable'],
        ['failed', 'failed'],
        ['EUNSPECIFIED', 'failed'],
    ])("maps the native code %s to %s and keeps the store's text", async (nativeCode, expectedCode) => {
        NativeBilling[nativeMethodName].mockRejectedValue({code: nativeCode, message: 'Store text'});
        await expect(billing[methodName]('plus')).rejects.toMatchObject({name: 'ServiceError', code: expectedCode, message: 'Store text'});
    });
});

test('forwards outside updates until it is unsubscribed', () => {
    const remove = jest.fn();
    const onUpdate = jest.fn();
    NativeBilling.onPurchasesUpdated.mockReturnValue({remove});
    const subscription = billing.purchaseUpdates$.subscribe(onUpdate);

    NativeBilling.onPurchasesUpdated.mock.calls[0][0]();
    subscription.unsubscribe();

    expect(onUpdate).toHaveBeenCalledTimes(1);
    expect(remove).toHaveBeenCalledTimes(1);
});
