export { ListBanners } from './ListBanners';
export { ListFallback } from './ListFallback';
export { useRequest } from './useRequest';
