import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

test('text that shrinks to fit has no fixed line height', () => {
  render(<AppText adjustsFontSizeToFit>23.8</AppText>);

  expect(StyleSheet.flatten(screen.getByText('23.8').props.style)).not.toHaveProperty('lineHeight');
});
