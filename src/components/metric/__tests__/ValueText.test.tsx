import { render, screen } from '@testing-library/react-native';
import { ValueText } from '../ValueText';

it.each([
  { valueText: '74.2', maxFontScale: 2 },
  { valueText: '1,234,567.8901', maxFontScale: 1.5 },
  { valueText: '987,654,321,012,345.6789', maxFontScale: 1 },
])(
  'lets $valueText grow $maxFontScale times in the width of 21 characters',
  ({ valueText, maxFontScale }) => {
    render(<ValueText valueText={valueText} unit="kg" maxLength={21} />);

    expect(screen.getByText(valueText)).toHaveProp(
      'maxFontSizeMultiplier',
      maxFontScale,
    );
  },
);
