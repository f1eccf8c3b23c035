import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { ThemeProvider } from '../theme/ThemeProvider';
import { FilterChips } from './FilterChips';

function TestChips({ selectedKey }) {
  const options = ['a', 'b', 'c'].map((key) => ({ key, label: key, isSelected: key === selectedKey }));
  return (
    <ThemeProvider themeName="light">
      <FilterChips label="Filter" options={options} />
    </ThemeProvider>
  );
}

test('selecting the middle chip centres the row', () => {
  render(<TestChips selectedKey="a" />);
  fireEvent(screen.getByLabelText('Filter'), 'contentSizeChange', 620, 44);
  fireEvent(screen.getByLabelText('Filter'), 'layout', { nativeEvent: { layout: { width: 320 } } });

  screen.rerender(<TestChips selectedKey="b" />);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 150 });
});
