export { ConnectButton } from './ConnectButton';
export { DisconnectButton } from './DisconnectButton';
export { ImportProgressBar } from './ImportProgressBar';
export { MissingProvider } from './MissingProvider';
export { ProviderHeading } from './ProviderHeading';
