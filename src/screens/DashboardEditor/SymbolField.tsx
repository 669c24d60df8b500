import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form';
import { Button, Icon } from '../../components/ui';
import {
  applyOpacity,
  createStylesHook,
  radii,
  resolvePaletteColor,
  spacing,
  TINT_OPACITY,
  useTheme,
} from '../../theme';
import { DASHBOARD_SYMBOLS } from './dashboardSymbols';
import { GridOption, OptionGrid, useIsWideGrid } from './OptionGrid';
import type { DashboardFieldProps } from './useDashboardForm';

const COMMON_SYMBOLS = DASHBOARD_SYMBOLS.slice(0, 18);

export function SymbolField({ control }: DashboardFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { field } = useController({ control, name: 'symbol' });
  const color = resolvePaletteColor(useWatch({ control, name: 'color' }));
  const [isExpanded, setIsExpanded] = useState(
    COMMON_SYMBOLS.every(symbol => symbol !== field.value),
  );
  const showsAllSymbols = useIsWideGrid() || isExpanded;
  const label = t('dashboards.editor.symbol');
  const selectedStyle = {
    backgroundColor: applyOpacity(colors[color], TINT_OPACITY),
    borderColor: colors[color],
  };
  return (
    <Field label={label}>
      <OptionGrid label={label}>
        {(showsAllSymbols ? DASHBOARD_SYMBOLS : COMMON_SYMBOLS).map(symbol => {
          const isSelected = symbol === field.value;
          return (
            <GridOption
              key={symbol}
              label={t(`dashboards.symbols.${symbol}`)}
              isSelected={isSelected}
              onSelect={() => field.onChange(symbol)}
              style={[styles.symbol, isSelected && selectedStyle]}
            >
              <Icon
                name={symbol}
                size={17}
                color={isSelected ? color : 'textMuted'}
              />
            </GridOption>
          );
        })}
      </OptionGrid>
      {!showsAllSymbols && (
        <Button
          variant="link"
          icon="chevron-down"
          label={t('dashboards.editor.moreSymbols')}
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  symbol: {
    backgroundColor: colors.surfaceInset,
    borderColor: colors.surfaceInset,
    borderRadius: radii.inset,
    borderWidth: 2,
  },
  expandButton: { marginBottom: -spacing.lg },
}));
