export { ConfirmationProvider, useConfirmation } from './ConfirmationProvider';
export { Dialog } from './Dialog';
export { OptionDialog, type Option } from './OptionDialog';
export { showToast, ToastHost } from './toast';
