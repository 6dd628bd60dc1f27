import { buildListEntries } from './buildListEntries';

test('items without a group key share one card', () => {
  expect(buildListEntries(['a', 'b'], {})).toMatchObject([
    { endsGroup: false, startsGroup: true },
    { endsGroup: true, startsGroup: false },
  ]);
});

test('a change of group key starts a card', () => {
  const entries = buildListEntries(['a1', 'a2', 'b1'], {
    getGroupKey: (item) => item.charAt(0),
  });

  expect(entries.map((entry) => entry.startsGroup)).toEqual([
    true,
    false,
    true,
  ]);
});

test('a change of section title starts a card under that title', () => {
  const entries = buildListEntries(['a1', 'a2', 'b1'], {
    getSectionTitle: (item) => item.charAt(0),
  });

  expect(entries).toMatchObject([
    { sectionTitle: 'a', startsGroup: true },
    { sectionTitle: undefined, startsGroup: false },
    { sectionTitle: 'b', startsGroup: true },
  ]);
});
