import type { ChartModel } from './chartModel';

/** The props of a layer that fills the plot, which is the area inside the axes. */
export interface PlotProps {
  model: ChartModel;
  width: number;
  height: number;
}
