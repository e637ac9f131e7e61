import { findNextBuilding } from '../../src/utils/nextBuilding';

function createBuilding(id, fields = {}) {
  return { id, status: 'todo', doorCount: 10, doorsKnocked: 0, accessStatus: null, ...fields };
}

it('skips a building that is done', () => {
  const walk = [createBuilding('a', { status: 'done' }), createBuilding('b')];

  expect(findNextBuilding(walk, new Map()).id).toBe('b');
});

it('skips a building whose remaining doors are pending', () => {
  const walk = [createBuilding('a', { doorsKnocked: 4 }), createBuilding('b')];

  expect(findNextBuilding(walk, new Map([['a', 6]])).id).toBe('b');
});

it('wraps to the start of the walk', () => {
  expect(findNextBuilding([createBuilding('a'), createBuilding('b')], new Map(), 'b').id).toBe('a');
});

it('never returns the current building', () => {
  expect(findNextBuilding([createBuilding('a')], new Map(), 'a')).toBeUndefined();
});
