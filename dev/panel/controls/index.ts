export { PanelButton } from './PanelButton';
export { PanelChoice } from './PanelChoice';
export { PanelRow } from './PanelRow';
export { PanelSection } from './PanelSection';
export { PanelSwitch } from './PanelSwitch';
