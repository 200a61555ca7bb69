import { readFileSync } from 'node:fs';
import { getBadgeDesign } from './badgeDesign';
import { getEmblem } from './emblems';

test('each month of eight years has a design of its own', () => {
  const designs = Array.from({ length: 96 }, (_, index) => {
    const month = `${2027 + Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
    return JSON.stringify(getBadgeDesign({ category: 'monthly', month }));
  });

  expect(new Set(designs).size).toBe(96);
});

test('every emblem of the catalogue has an icon of its own', () => {
  const catalogue = readFileSync(
    require.resolve('../../../server/migrations/0052_badge_catalogue.sql'),
    'utf8',
  );
  const names = [...catalogue.matchAll(/'([a-z-]+)', \d+, (?:NULL|\d+)\)/g)].map(match => match[1]);

  const icons = new Set([...names, 'unknown'].map(getEmblem));

  expect(names.length).toBeGreaterThan(20);
  expect(icons.size).toBe(names.length + 1);
});
