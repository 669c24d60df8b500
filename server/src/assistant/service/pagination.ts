import { PAGE_SIZE, type PageInfo } from '@rangeline/core/assistant';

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
