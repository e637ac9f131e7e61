import { orderComments } from '../../src/utils/comments';

it('lists a sent comment once and last when a later page repeats it', () => {
  const [first, second, sent] = [1, 2, 3].map(day => ({
    id: String(day),
    createdAt: `2030-01-0${day}T12:00:00Z`,
  }));

  expect(orderComments([first, sent, second, sent])).toEqual([first, second, sent]);
});
