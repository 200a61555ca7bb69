test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  jest.replaceProperty(global, 'Intl', {});

  const { i18n } = require('./index');

  expect([1, 2].map(count => i18n.t('timeAgo.days', { count }))).toEqual([
    '1 day ago',
    '2 days ago',
  ]);
});
