import type { Provider } from '@rangeline/core';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';
import { resolveIconName, StateMessage } from '../../components/ui';
import { useTheme } from '../../theme';

interface ProgressViewProps {
  provider: Provider;
  step: 'opening' | 'completing';
}

export function ProgressView({
  provider: { name, symbol, color },
  step,
}: ProgressViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <StateMessage
      icon={resolveIconName(symbol)}
      color={color}
      title={t(`authorization.${step}.title`, { name })}
      message={t(`authorization.${step}.message`, { name })}
    >
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors[color]}
      />
    </StateMessage>
  );
}
