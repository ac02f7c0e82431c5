import { getDemoProduct } from '../support/catalog';
import { clickButton, selectFile } from '../support/curator';
import { openAndWait } from '../support/curator-states';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('curator', {
  coupons: openAndWait('?section=coupons', /^Expire$/),
  'coupon-form': openAndWait('/coupon-form', 'Description'),
  stores: openAndWait('?section=stores', 'No alerts'),
  'store-form-upload-error': async ({ page, api }) => {
    await openAndWait('/store-form', 'Add a logo')({ page, api });
    await selectFile(page, 'notes.txt', Buffer.from('text'));
    await clickButton(page, 'Add a logo');
    await page.getByText('That file isn’t an image').waitFor();
  },
  products: openAndWait('?section=products', 'Find a product'),
  'product-form': openAndWait('/product-form', 'UPC or EAN'),
  'product-edit': async ({ page, api }) => {
    const { id } = await getDemoProduct(api);
    await openAndWait(`/product-form/${id}`, 'UPC or EAN')({ page, api });
  },
  offers: async ({ page, api }) =>
    openAndWait(
      `/products/${(await getDemoProduct(api)).id}`,
      /^Checked/,
    )({ page, api }),
  'offer-form': async ({ page, api }) => {
    const { id, offers } = await getDemoProduct(api);
    const offer = offers.find(
      (candidate: { deal_id: string | null }) => !candidate.deal_id,
    );
    await openAndWait(
      `/products/${id}/offer-form/${offer.id}`,
      'In stock',
    )({ page, api });
  },
});
