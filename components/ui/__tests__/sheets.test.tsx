import { act, fireEvent, render, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createRef, useState, type ReactNode } from 'react';
import { Modal, Platform, type TextInput } from 'react-native';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/inputs/text-field';
import { LazyMount } from '@/components/ui/sheets/lazy-mount';
import { MenuSheet } from '@/components/ui/sheets/menu-sheet';
import { OptionSheet } from '@/components/ui/sheets/option-sheet';
import { Sheet } from '@/components/ui/sheets/sheet';
import { Text } from '@/components/ui/text';
import { confirmAction } from '@/stores/confirmation-store';
import { showToast } from '@/stores/toast-store';
import { pressButton } from '@/tests/controls';
import { renderWithProviders } from '@/tests/render';

const MEMBERS = [
  { value: 'jose', label: 'José Ruiz' },
  { value: 'tom', label: 'Tom Weber' },
];

function OpenSheet({ children }: { children?: ReactNode }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Step">
      {children}
    </Sheet>
  );
}

function MenuWithEditor({ onShare = jest.fn() }) {
  const [isMenuOpen, setIsMenuOpen] = useState(true);
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const actions = [
    { label: 'Edit', onPress: () => setIsEditorOpen(true) },
    { label: 'Share', onPress: onShare },
  ];
  return (
    <>
      <MenuSheet isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} title="Menu" actions={actions} />
      <Sheet isOpen={isEditorOpen} onClose={() => setIsEditorOpen(false)}>
        <Text>Editor</Text>
      </Sheet>
    </>
  );
}

function DeleteButton({ onResult = jest.fn() }) {
  return (
    <Button
      label="Remove"
      onPress={() => void confirmAction({ title: 'Delete the step?', confirmLabel: 'Delete' }).then(onResult)}
    />
  );
}

describe('Sheet', () => {
  it('closes on a backdrop press', async () => {
    renderWithProviders(<OpenSheet />);

    await pressButton('Close');

    expect(screen.queryByText('Step')).toBeNull();
  });

  it('closes on the hardware back button', () => {
    renderWithProviders(<OpenSheet />);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.queryByText('Step')).toBeNull();
  });

  it('opens directly after another sheet closes', async () => {
    renderWithProviders(<MenuWithEditor />);

    await pressButton('Edit');

    expect(await screen.findByText('Editor')).toBeOnTheScreen();
  });
});

describe('MenuSheet', () => {
  it('runs an action only after its modal is unmounted', async () => {
    const countModals = jest.fn(() => screen.UNSAFE_queryAllByType(Modal).length);
    renderWithProviders(<MenuWithEditor onShare={countModals} />);

    await pressButton('Share');

    await waitFor(() => expect(countModals).toHaveReturnedWith(0));
  });
});

describe('OptionSheet', () => {
  const commonProps = { isOpen: true, title: 'Members', options: MEMBERS, onClose: jest.fn() };

  it('filters options regardless of case and accents', async () => {
    renderWithProviders(<OptionSheet {...commonProps} isSearchable value={null} onChange={jest.fn()} />);

    await userEvent.type(screen.getByLabelText('Search'), 'JOSE');

    expect(screen.getByRole('radio')).toHaveTextContent('José Ruiz');
  });

  it('reports a single choice', async () => {
    const onChange = jest.fn();
    renderWithProviders(<OptionSheet {...commonProps} value={null} onChange={onChange} />);

    await userEvent.press(screen.getByRole('radio', { name: 'Tom Weber' }));

    expect(onChange).toHaveBeenCalledWith('tom');
  });

  it('adds to a multiple choice', async () => {
    const onValuesChange = jest.fn();
    renderWithProviders(<OptionSheet {...commonProps} isMultiple values={['jose']} onValuesChange={onValuesChange} />);

    await userEvent.press(screen.getByRole('checkbox', { name: 'Tom Weber' }));

    expect(onValuesChange).toHaveBeenCalledWith(['jose', 'tom']);
  });
});

describe('confirmAction', () => {
  it.each([
    [true, 'Delete'],
    [false, 'Cancel'],
  ])('resolves to %s on %s', async (expected, buttonName) => {
    const onResult = jest.fn();
    renderWithProviders(<DeleteButton onResult={onResult} />);

    await pressButton('Remove');
    await pressButton(buttonName);

    await waitFor(() => expect(onResult).toHaveBeenCalledWith(expected));
  });

  it('nests its modal in the open sheet', async () => {
    renderWithProviders(
      <OpenSheet>
        <DeleteButton />
      </OpenSheet>,
    );
    const sheet = screen.UNSAFE_getByType(Modal);

    await pressButton('Remove');

    expect(within(sheet).getByText('Delete the step?')).toBeOnTheScreen();
  });
});

describe('showToast', () => {
  it('calls onUndo', async () => {
    const onUndo = jest.fn();
    renderWithProviders(<Text>Form</Text>);
    act(() => showToast({ message: 'Field removed', onUndo }));

    await pressButton('Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
  });

  it('is dismissed after a timeout', () => {
    renderWithProviders(<Text>Form</Text>);
    act(() => showToast({ message: 'Saved' }));
    const toast = screen.getByText('Saved');

    act(() => jest.advanceTimersByTime(3000));

    expect(toast).not.toBeOnTheScreen();
  });

  it('keeps its timeout when a sheet opens', () => {
    renderWithProviders(<Text>Form</Text>);
    act(() => showToast({ message: 'Saved' }));
    act(() => jest.advanceTimersByTime(2000));

    act(() => void confirmAction({ title: 'Delete it?', confirmLabel: 'Delete' }));
    act(() => jest.advanceTimersByTime(1000));

    expect(screen.queryAllByText('Saved', { includeHiddenElements: true }).length).toBe(0);
  });

  it('renders in the modal of an open sheet', () => {
    renderWithProviders(<OpenSheet />);

    act(() => showToast({ message: 'Saved' }));

    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();
  });
});

it('dismisses a sheet when a link opens another screen', async () => {
  renderWithProviders(<OpenSheet />);
  await screen.findByText('Step');

  act(() => router.push('/records'));

  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
});

it('focuses the input of a sheet after a delay only on Android', () => {
  const inputRef = createRef<TextInput>();
  renderWithProviders(
    <OpenSheet>
      <TextField ref={inputRef} autoFocus label="Name" />
    </OpenSheet>,
  );

  act(() => jest.advanceTimersByTime(1000));

  expect(inputRef.current?.focus).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

describe('LazyMount', () => {
  function LazyMenu({ isOpen }: { isOpen: boolean }) {
    return (
      <LazyMount isOpen={isOpen}>
        <Text>Menu</Text>
      </LazyMount>
    );
  }

  it('renders nothing before it is opened', () => {
    render(<LazyMenu isOpen={false} />);

    expect(screen.queryByText('Menu')).toBeNull();
  });

  it('keeps its children after it is closed', () => {
    render(<LazyMenu isOpen={false} />);

    screen.rerender(<LazyMenu isOpen />);
    screen.rerender(<LazyMenu isOpen={false} />);

    expect(screen.getByText('Menu')).toBeOnTheScreen();
  });
});
