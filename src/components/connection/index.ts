export { AccountBanners } from './AccountBanners';
export { ConnectButton } from './ConnectButton';
export { DisconnectButton } from './DisconnectButton';
export { MissingProvider } from './MissingProvider';
export { ProviderHeading } from './ProviderHeading';
export { ProviderListFallback } from './ProviderListFallback';
export { RefreshButton } from './RefreshButton';
export { useConnectionRequest } from './useConnectionRequest';
