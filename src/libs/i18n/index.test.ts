import { createI18n } from '.';

afterEach(() => jest.restoreAllMocks());

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const { t } = createI18n();

  const labels = [0, 1, 2].map(count => t('catalog:offerCount', { count }));

  expect(labels).toEqual(['0 offers', '1 offer', '2 offers']);
});

test('an interpolated value stays literal text', () => {
  const code = '<b>A&B</b> $t(common:appName) {{code}}';

  expect(createI18n().t('catalog:couponCode.copied', { code })).toBe(
    `Code ${code} copied`,
  );
});
