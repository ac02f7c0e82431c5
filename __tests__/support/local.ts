import { createDeal, createStore } from './catalog';
import { runCommand, server } from './server';

const CENTER_OF_10001 = { lat: 40.7484, lng: -73.9967 };
const MILES_PER_DEGREE = 69.094;

/** Creates a store with one location, `miles` north of the center of ZIP code 10001. */
export async function createLocalStore(name: string, miles: number) {
  const { id } = await createStore({ name, kind: 'local' });
  const lat = CENTER_OF_10001.lat + miles / MILES_PER_DEGREE;
  const { lng } = CENTER_OF_10001;
  await runCommand(['import-locations', 'locations.csv', '--store', name], {
    files: {
      'locations.csv': `store_code,name,address,city,state,zip,lat,lng\n1,Main,12 Main St,New York,NY,10001,${lat},${lng}\n`,
    },
  });
  return { id, lat, lng };
}

/** Creates a deal titled "Deal at N miles" at a store of its own. */
export async function createDealAt(miles: number) {
  const store = `Store ${miles}`;
  const location = await createLocalStore(store, miles);
  await createDeal({ store, title: `Deal at ${miles} miles` });
  return location;
}

/** `fields` are those of the server's `CouponFields`. */
export async function createCoupon(
  storeId: string,
  fields: Record<string, unknown> = {},
) {
  await server.post('/harness/coupons', {
    store_id: storeId,
    description: '10% off any order',
    code: 'SAVE10',
    ...fields,
  });
}
