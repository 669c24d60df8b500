import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccountState } from '../account/hooks';
import { useServices } from '../services/ServicesContext';
import type { TokenListState } from './createAssistantTokens';

/** Refreshes when the screen gets the focus, the app returns from an assistant, or the network changes. */
export function useTokenList(): TokenListState {
  const { assistantTokens, platform } = useServices();
  const { store, refreshTokens } = assistantTokens;
  const userId = useAccountState().account?.userId;

  useFocusEffect(
    useCallback(() => {
      if (!userId) {
        return;
      }
      refreshTokens();
      // Each screen needs its own listeners, or the one that loses the focus would remove both.
      const stopFunctions = [
        platform.lifecycle.onForeground(() => refreshTokens()),
        platform.network.onChange(() => refreshTokens()),
      ];
      return () => stopFunctions.forEach(stopListening => stopListening());
    }, [userId, platform, refreshTokens]),
  );
  return useStore(store);
}
