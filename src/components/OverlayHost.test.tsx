import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Modal, Text } from 'react-native';
import { Overlay } from './Overlay';
import { OverlayHost } from './OverlayHost';

function createOverlay(label: string, options: { onClose?(): void; children?: ReactNode } = {}) {
  return (
    <Overlay key={label} label={label} placement="bottom" onClose={options.onClose ?? jest.fn()}>
      <Text>{label}</Text>
      {options.children}
    </Overlay>
  );
}

test('an overlay that replaces another one keeps its Modal', () => {
  render(createOverlay('Menu'), { wrapper: OverlayHost });
  const modal = screen.UNSAFE_getByType(Modal).instance;

  screen.rerender(createOverlay('Delete?'));

  expect(screen.getByText('Delete?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).instance).toBe(modal);
});

describe('an overlay that opens inside another one', () => {
  function renderNestedOverlays() {
    const [closeForm, closeQuestion] = [jest.fn(), jest.fn()];
    const question = createOverlay('Discard?', { onClose: closeQuestion });
    render(createOverlay('Form', { onClose: closeForm, children: question }), { wrapper: OverlayHost });
    return { closeForm, closeQuestion };
  }

  test('shares its Modal', () => {
    renderNestedOverlays();

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('hides it from screen readers', () => {
    renderNestedOverlays();

    expect(screen.getByText('Discard?')).toBeOnTheScreen();
    expect(screen.queryByText('Form')).toBeNull();
  });

  test('is the only one that the back button closes', () => {
    const { closeForm, closeQuestion } = renderNestedOverlays();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(closeQuestion).toHaveBeenCalled();
    expect(closeForm).not.toHaveBeenCalled();
  });

  test('closes together with it', () => {
    renderNestedOverlays();

    screen.rerender(<Text>Screen</Text>);

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
});
