import { createFinder } from './createFinder';

function createTestFinder(sections, currentIndex = 0) {
  const showMatch = jest.fn();
  const onResult = jest.fn();
  const source = {
    getSectionCount: () => sections.length,
    getCurrentIndex: () => currentIndex,
    countMatches: async (index, query) => sections[index].split(query).length - 1,
    showMatch,
  };
  return { finder: createFinder(source, onResult), showMatch, onResult };
}

test('starts at the section in view, and numbers matches from the beginning', async () => {
  const { finder, onResult } = createTestFinder(['a a', '', 'a'], 1);

  await finder.search('a');

  expect(onResult.mock.lastCall[0]).toMatchObject({ matchNumber: 3, matchCount: 3 });
});

test('wraps from the last match to the first, over sections with none', async () => {
  const { finder, showMatch } = createTestFinder(['', 'a', 'a', ''], 2);
  await finder.search('a');

  finder.stepMatch(1);

  expect(showMatch).toHaveBeenLastCalledWith('a', { sectionIndex: 1, ordinal: 0 });
});

test('reports nothing of a search that another has replaced', async () => {
  const { finder, onResult } = createTestFinder(['a', 'b']);

  await Promise.all([finder.search('a'), finder.search('b')]);

  expect(new Set(onResult.mock.calls.map(([{ query }]) => query))).toEqual(new Set(['b']));
});
