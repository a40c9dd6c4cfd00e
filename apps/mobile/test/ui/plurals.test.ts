test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.isolateModules(() => {
      const { t } = require('@/lib/i18n');
      require('i18next').addResources('en', 'translation', {
        spots_one: '{{count}} spot',
        spots_other: '{{count}} spots',
      });
      expect([0, 1, 2].map((count) => t('spots', { count }))).toEqual([
        '0 spots',
        '1 spot',
        '2 spots',
      ]);
    });
  } finally {
    Intl.PluralRules = PluralRules;
  }
});
