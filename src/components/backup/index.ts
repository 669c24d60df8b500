export { BackupErrorBanner, BackupErrorMessage } from './BackupErrorViews';
export { CountGrid } from './CountGrid';
export { FooterError } from './FooterError';
export { ProgressCard } from './ProgressCard';
