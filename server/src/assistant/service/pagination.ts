import { PAGE_SIZE } from '../limits';
import type { PageInfo } from '../schemas/responses';

export function selectPage<Item>(
  allItems: Item[],
  offset: number,
): { items: Item[]; pageInfo: PageInfo } {
  const endOffset = offset + PAGE_SIZE;
  const isTruncated = endOffset < allItems.length;
  return {
    items: allItems.slice(offset, endOffset),
    pageInfo: {
      totalCount: allItems.length,
      isTruncated,
      nextOffset: isTruncated ? endOffset : null,
    },
  };
}
