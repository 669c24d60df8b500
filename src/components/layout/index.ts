export { Screen } from './Screen';
export { ScreenHeader } from './ScreenHeader';
export { ScrollScreen } from './ScrollScreen';
export { Sheet } from './Sheet';
export { useContentStyle } from './useContentStyle';
