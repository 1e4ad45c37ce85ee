import { act, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useLayoutEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { DeferredContent } from '@/components/ui/layout/deferred-content';
import { Screen } from '@/components/ui/layout/screen';
import { ScreenBannerContext } from '@/components/ui/layout/screen-banner-context';
import { Sheet } from '@/components/ui/sheets/sheet';
import { Text } from '@/components/ui/text';
import { useUnsavedChangesGuard } from '@/hooks/navigation/use-unsaved-changes-guard';
import { usePreferencesStore } from '@/stores/preferences-store';
import { pressButton } from '@/tests/controls';
import { renderRoutes, renderWithProviders } from '@/tests/render';

function renderWithHistory(element: ReactElement) {
  renderRoutes({ index: () => null, editor: () => element });
  act(() => router.push('/editor'));
}

describe('Screen', () => {
  it('renders the banner of ScreenBannerContext', () => {
    renderWithProviders(
      <ScreenBannerContext value={<Text>Offline</Text>}>
        <Screen title="Records" />
      </ScreenBannerContext>,
    );

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('navigates back through the history', async () => {
    renderWithHistory(<Screen back={{ fallbackHref: '/records' }} />);

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  it('navigates to fallbackHref when there is no history', async () => {
    renderWithProviders(<Screen back={{ fallbackHref: '/records' }} />);

    await pressButton('Back');

    expect(screen).toHavePathname('/records');
  });

  it('uses the preferred language', async () => {
    renderWithProviders(<Screen back={{}} />);

    act(() => usePreferencesStore.getState().setLanguage('de'));

    expect(await screen.findByRole('button', { name: 'Zurück' })).toBeOnTheScreen();
  });
});

describe('DeferredContent', () => {
  const onCommit = jest.fn();

  function Label({ text }: { text: string }) {
    useLayoutEffect(() => void onCommit(text), [text]);
    return null;
  }

  function Editor({ version, isDeferred }: { version: number; isDeferred: boolean }) {
    return (
      <>
        <DeferredContent isDeferred={isDeferred}>
          <Label text={`Canvas ${version}`} />
        </DeferredContent>
        <Label text={`Sheet ${version}`} />
      </>
    );
  }

  it.each([
    [true, 'Canvas 2'],
    [false, 'Sheet 2'],
  ])('with isDeferred=%s, commits "%s" last', (isDeferred, expectedText) => {
    render(<Editor version={1} isDeferred={isDeferred} />);

    screen.rerender(<Editor version={2} isDeferred={isDeferred} />);

    expect(onCommit).toHaveBeenLastCalledWith(expectedText);
  });
});

describe('useUnsavedChangesGuard', () => {
  function UnsavedEditor() {
    const { allowNavigation } = useUnsavedChangesGuard(true);

    function saveChanges() {
      allowNavigation();
      router.back();
    }

    return <Screen back={{}} footer={<Button label="Save" onPress={saveChanges} />} />;
  }

  it('prevents navigation when the user cancels', async () => {
    renderWithHistory(<UnsavedEditor />);

    await pressButton('Back');
    await pressButton('Keep editing');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen).toHavePathname('/editor');
  });

  it('resumes navigation when the user confirms', async () => {
    renderWithHistory(<UnsavedEditor />);

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(screen).toHavePathname('/'));
  });

  it('skips the confirmation after allowNavigation', async () => {
    renderWithHistory(<UnsavedEditor />);

    await pressButton('Save');

    expect(screen).toHavePathname('/');
  });
});

describe('font scale limit', () => {
  it('is 1.5 in the header of a screen', () => {
    renderWithProviders(<Screen actions={<Text>Sort</Text>} />);

    expect(screen.getByText('Sort')).toHaveProp('maxFontSizeMultiplier', 1.5);
  });

  it('is 2 in a sheet that the header renders', async () => {
    renderWithProviders(
      <Screen
        actions={
          <Sheet isOpen onClose={jest.fn()}>
            <Text>Sort</Text>
          </Sheet>
        }
      />,
    );

    expect(await screen.findByText('Sort')).toHaveProp('maxFontSizeMultiplier', 2);
  });
});
