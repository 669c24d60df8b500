import { FITNESS } from './fitness';
import { HOME } from './home';
import { MONEY } from './money';

export const SAMPLE_SPECS = [FITNESS, MONEY, HOME];
