export { ActionRow } from './ActionRow';
export { findCompatibleUnit } from './linkUnit';
export {
  isLinkedTo,
  type Source,
  type SourceKind,
  type SourceNotice,
} from './Source';
export { SourceNoticeBanner } from './SourceNoticeBanner';
export { SourceRow } from './SourceRow';
export { useEntrySourceName } from './useEntrySourceName';
export { useSourceNotice } from './useSourceNotice';
export { useSource, useSources } from './useSources';
