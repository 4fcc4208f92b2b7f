import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  EMPTY_WATCHLIST,
  groupCodes,
  MAX_GROUP_STOCKS,
  MAX_GROUPS,
  orderedGroups,
  watchedCodes,
  watchlistSchema,
  withGroup,
  withGroupAt,
  withGroupRenamed,
  withItem,
  withItemAt,
  withItemMoved,
  withNames,
  withoutGroup,
  withoutItem,
} from './index';

const TIME = '2026-05-28T11:00:00.000Z';
const group = (id, name = id) => ({ id, name, createdAt: TIME });
const item = (groupId, code) => ({ groupId, code, addedAt: TIME });
const numbered = (count) => Array.from({ length: count }, (_, number) => String(number).padStart(6, '0'));
const listed = (watchlist) => [...groupCodes(watchlist)].map(([id, codes]) => [id, [...codes]]);

function watchlistOf(groups) {
  let watchlist = EMPTY_WATCHLIST;
  for (const [id, codes] of Object.entries(groups)) {
    watchlist = codes.reduce((sum, code) => withItem(sum, item(id, code)), withGroup(watchlist, group(id)));
  }
  return watchlist;
}

describe('groups', () => {
  const watchlist = watchlistOf({ Chips: [], 반도체: [] });

  test.each(['', '  ', 'x'.repeat(21), ' cHIPS ', '반도체'.normalize('NFD')])(
    'the name "%s" is refused',
    (name) => {
      expect(withGroup(watchlist, group('new', name))).toBe(watchlist);
    },
  );

  test('a name is stored trimmed and composed', () => {
    expect(orderedGroups(withGroup(watchlist, group('new', ' 은행 '.normalize('NFD'))))[2].name).toBe('은행');
  });

  test("a group may respell its own name but not take another's", () => {
    expect(orderedGroups(withGroupRenamed(watchlist, 'Chips', 'CHIPS'))[0].name).toBe('CHIPS');
    expect(withGroupRenamed(watchlist, 'Chips', '반도체')).toBe(watchlist);
  });

  test('there are at most 20', () => {
    const many = watchlistOf(Object.fromEntries(numbered(MAX_GROUPS + 1).map((id) => [id, []])));
    expect(many.groups).toHaveLength(20);
  });
});

describe('stocks', () => {
  const watchlist = watchlistOf({
    from: ['A', '000007'],
    full: numbered(MAX_GROUP_STOCKS + 1),
    other: ['A', 'B'],
  });

  test('a group holds at most 100', () => {
    expect(groupCodes(watchlist).get('full').size).toBe(100);
  });

  test.each(['full', 'from', 'deleted'])('a move to the group "%s" leaves the stock where it is', (to) => {
    expect(withItemMoved(watchlist, item('from', 'A'), to)).toBe(watchlist);
  });

  test('a group that has the stock already keeps it once and in its place, even when full', () => {
    const moved = withItemMoved(watchlist, item('from', '000007'), 'full');
    expect(listed(moved).slice(0, 2)).toEqual([
      ['from', ['A']],
      ['full', numbered(100)],
    ]);
  });

  test("deleting a group deletes its items and no other group's", () => {
    const left = withoutGroup(withoutGroup(watchlist, 'full'), 'from');
    expect(left.items.map(({ groupId }) => groupId)).toEqual(['other', 'other']);
    expect([...watchedCodes(left)]).toEqual(['A', 'B']);
  });

  test('a name follows the listing, outlives it, and goes with the last item', () => {
    const named = withNames(watchlistOf({ one: ['A', 'B'] }), (code) => `Old ${code}`);
    const later = withNames(named, (code) => (code === 'A' ? 'New A' : undefined));
    expect(later.names).toEqual({ A: 'New A', B: 'Old B' });
    expect(withNames(later, () => undefined)).toBe(later);
    expect(withNames(withoutItem(later, item('one', 'A')), () => undefined).names).toEqual({ B: 'Old B' });
  });
});

test('any run of edits gives what plain lists would, and survives being stored', () => {
  const id = fc.constantFrom('a', 'b', 'c');
  const step = fc.record({
    kind: fc.constantFrom('create', 'delete', 'placeGroup', 'add', 'add', 'add', 'remove', 'move', 'place'),
    id,
    to: id,
    code: fc.constantFrom('A', 'B', 'C', 'D'),
    position: fc.integer({ min: -1, max: 5 }),
  });
  const without = (list, entry) => list.filter((other) => other !== entry);
  const joined = (list, entry) => [...new Set([...list, entry])];
  const placed = (list, entry, at) =>
    list.includes(entry) ? without(list, entry).toSpliced(Math.max(0, at), 0, entry) : list;

  const agrees = (steps) => {
    const lists = { a: ['A', 'B', 'C'], b: ['C'], c: [] };
    let ids = Object.keys(lists);
    let watchlist = watchlistOf(lists);
    for (const { kind, id, to, code, position } of steps) {
      const key = item(id, code);
      if (kind === 'create') [watchlist, ids] = [withGroup(watchlist, group(id)), joined(ids, id)];
      if (kind === 'delete') [watchlist, ids] = [withoutGroup(watchlist, id), without(ids, id)];
      if (kind === 'placeGroup')
        [watchlist, ids] = [withGroupAt(watchlist, id, position), placed(ids, id, position)];
      if (kind === 'add') [watchlist, lists[id]] = [withItem(watchlist, key), joined(lists[id], code)];
      if (kind === 'remove') [watchlist, lists[id]] = [withoutItem(watchlist, key), without(lists[id], code)];
      if (kind === 'place')
        [watchlist, lists[id]] = [withItemAt(watchlist, key, position), placed(lists[id], code, position)];
      if (kind === 'move') {
        watchlist = withItemMoved(watchlist, key, to);
        if (id !== to && ids.includes(to) && lists[id].includes(code)) {
          [lists[id], lists[to]] = [without(lists[id], code), joined(lists[to], code)];
        }
      }
      if (!ids.includes(id)) lists[id] = [];
    }
    const reopened = watchlistSchema.parse(JSON.parse(JSON.stringify(watchlist)));
    expect(listed(reopened)).toEqual(ids.map((id) => [id, lists[id]]));
    expect(reopened.items).toHaveLength(Object.values(lists).flat().length);
  };
  fc.assert(fc.property(fc.array(step, { maxLength: 40, size: 'max' }), agrees));
});
