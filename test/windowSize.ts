import { Dimensions } from 'react-native';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

export function setWindowSize(size: { width: number; height: number }) {
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
}
