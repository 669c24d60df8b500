import { clampValue } from '@rangeline/core';
import { spacing } from '../../theme';

export const TILE_GAP = spacing.md;
export const TILE_PADDING = 14;
const MIN_TILE_WIDTH = 144;
const PREFERRED_TILE_WIDTH = 216;
const TILE_TEXT_HEIGHT = 80;
const TILE_CHART_AND_PADDING_HEIGHT = 94;

interface GridLayout {
  columnCount: number;
  tileWidth: number;
  /** Fixed, because the sortable grid does not stretch the tiles of a row. */
  tileHeight: number;
}

function countColumns(gridWidth: number, tileWidth: number): number {
  return Math.floor((gridWidth + TILE_GAP) / (tileWidth + TILE_GAP));
}

/** Two columns wherever their text fits, and more only at the preferred tile width. */
export function calculateGridLayout(
  gridWidth: number,
  fontScale: number,
): GridLayout {
  const scale = Math.max(fontScale, 1);
  const columnCount = Math.max(
    clampValue(countColumns(gridWidth, MIN_TILE_WIDTH * scale), 1, 2),
    countColumns(gridWidth, PREFERRED_TILE_WIDTH * scale),
  );
  return {
    columnCount,
    tileWidth: (gridWidth + TILE_GAP) / columnCount - TILE_GAP,
    tileHeight: TILE_CHART_AND_PADDING_HEIGHT + TILE_TEXT_HEIGHT * scale,
  };
}
