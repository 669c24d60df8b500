export { ConfirmationProvider, useConfirmation } from './ConfirmationProvider';
export { Dialog } from './Dialog';
export { OptionDialog, type Option } from './OptionDialog';
export { hideToast, showToast, ToastHost } from './toast';
