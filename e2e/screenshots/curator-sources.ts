import { openCuratorMode } from '../support/curator';
import {
  getPastTime,
  openAndWait,
  toPage,
  UNKNOWN_ID,
} from '../support/curator-states';
import { defineScreenshots } from '../support/screenshots';

const RUN = {
  id: UNKNOWN_ID,
  state: 'succeeded',
  file_name: null,
  queued_at: getPastTime(6),
  finished_at: getPastTime(6),
  error_code: null,
  counts: {
    created_count: 4,
    updated_count: 128,
    unchanged_count: 1460,
    rejected_count: 3,
    warning_count: 1,
  },
};
const FAILED_RUN = {
  ...RUN,
  state: 'failed',
  counts: null,
  error_code: 'http_error',
  error_detail: 'pricehawk.example answered with status 503',
};
const SOURCE = {
  id: UNKNOWN_ID,
  name: 'Pricehawk',
  kind: 'deal_feed',
  url: 'https://pricehawk.example/pricehawk.xml',
  store_id: null,
  interval_minutes: 15,
  paused: false,
  active_run: null,
  last_run: FAILED_RUN,
};

defineScreenshots('curator', {
  sources: async ({ page, api }) => {
    await api.stubResponse(
      '/curator/sources',
      toPage([
        { ...SOURCE, name: 'Dealwire', paused: true, last_run: null },
        SOURCE,
        {
          ...SOURCE,
          name: 'Tickwell catalog',
          kind: 'merchant_feed',
          last_run: RUN,
        },
      ]),
    );
    await openAndWait('?section=sources', 'Pricehawk')({ page, api });
  },
  rechecks: async ({ page, api }) => {
    await openCuratorMode(page, api, '?section=sources');
    await page.getByRole('radio', { name: 'Page rechecks' }).click();
    await page.getByRole('switch').first().waitFor();
  },
  source: async ({ page, api }) => {
    await api.stubResponse(`/curator/sources/${UNKNOWN_ID}`, SOURCE);
    await api.stubResponse(
      `/curator/sources/${UNKNOWN_ID}/runs`,
      toPage([FAILED_RUN, RUN]),
    );
    await openAndWait(`/sources/${UNKNOWN_ID}`, 'Recent runs')({ page, api });
  },
  'source-form': openAndWait('/source-form', 'Feed address'),
  'import-report': async ({ page, api }) => {
    await api.stubResponse(`/curator/source-runs/${UNKNOWN_ID}`, {
      ...RUN,
      file_name: 'offers.csv',
      rejected_rows: [
        { line: 14, cause: "price '10 - 20' is not one amount" },
        { line: 208, cause: 'the row has no title and matches no product' },
        { line: 977, cause: "price '€49.00' is not in US dollars" },
      ],
      warnings: [
        { line: 52, cause: "gtin '8.85E+11' is damaged and was ignored" },
      ],
    });
    await openAndWait(`/runs/${UNKNOWN_ID}`, 'Rejected rows')({ page, api });
  },
});
