import { calculateGridLayout } from '../gridLayout';

it.each([
  { gridWidth: 288, fontScale: 1, columnCount: 1 },
  { gridWidth: 328, fontScale: 1, columnCount: 2 },
  { gridWidth: 358, fontScale: 2, columnCount: 1 },
  { gridWidth: 468, fontScale: 1, columnCount: 2 },
  { gridWidth: 778, fontScale: 1, columnCount: 3 },
  { gridWidth: 778, fontScale: 2, columnCount: 2 },
  { gridWidth: 938, fontScale: 1, columnCount: 4 },
])(
  'fits $columnCount columns in $gridWidth points at font scale $fontScale',
  ({ gridWidth, fontScale, columnCount }) => {
    expect(calculateGridLayout(gridWidth, fontScale).columnCount).toBe(
      columnCount,
    );
  },
);

it('makes tiles taller for large text', () => {
  expect(calculateGridLayout(358, 2).tileHeight).toBe(254);
});
