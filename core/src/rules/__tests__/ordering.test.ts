import { planReorder } from '../ordering';

const rows = [
  { id: 'a', sortIndex: 1024 },
  { id: 'b', sortIndex: 2048 },
  { id: 'c', sortIndex: 3072 },
];

it.each([
  ['c', 0, 0],
  ['c', 1, 1536],
  ['a', 2, 4096],
])(
  'changes only row %s to move it to index %d',
  (id, targetIndex, sortIndex) => {
    expect(planReorder(rows, id, targetIndex)).toEqual([{ id, sortIndex }]);
  },
);

it('changes nothing for a row that keeps its index', () => {
  expect(planReorder(rows, 'b', 1)).toEqual([]);
});

it('renumbers every row when the neighbors have no gap', () => {
  const denseRows = rows.map(({ id }, sortIndex) => ({ id, sortIndex }));

  expect(planReorder(denseRows, 'c', 1)).toEqual([
    { id: 'a', sortIndex: 1024 },
    { id: 'c', sortIndex: 2048 },
    { id: 'b', sortIndex: 3072 },
  ]);
});
