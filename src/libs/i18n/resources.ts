import { account } from './en/account';
import { alerts } from './en/alerts';
import { appLink } from './en/appLink';
import { authentication } from './en/authentication';
import { catalog } from './en/catalog';
import { common } from './en/common';
import { coupons } from './en/coupons';
import { curator } from './en/curator';
import { deal } from './en/deal';
import { feed } from './en/feed';
import { insights } from './en/insights';
import { introduction } from './en/introduction';
import { lists } from './en/lists';
import { priceCheck } from './en/priceCheck';
import { local } from './en/local';
import { privacy } from './en/privacy';
import { product } from './en/product';
import { saved } from './en/saved';
import { scanner } from './en/scanner';
import { search } from './en/search';
import { store } from './en/store';
import { sources } from './en/sources';

/**
 * One namespace per feature. A namespace's `errors` object maps the `code` of
 * the feature's problem documents to text; see `useErrorMessage`.
 */
export const resources = {
  account,
  alerts,
  appLink,
  authentication,
  catalog,
  common,
  coupons,
  curator,
  deal,
  feed,
  insights,
  introduction,
  lists,
  priceCheck,
  local,
  privacy,
  product,
  saved,
  scanner,
  search,
  store,
  sources,
};
