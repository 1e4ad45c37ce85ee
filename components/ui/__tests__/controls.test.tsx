import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { startTransition, Suspense, use, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { ProgressBar } from '@/components/ui/feedback/progress-bar';
import { SkeletonList } from '@/components/ui/feedback/skeleton';
import { Chip } from '@/components/ui/inputs/chip';
import { DateField } from '@/components/ui/inputs/pickers/date-field';
import { FormTextField } from '@/components/ui/inputs/form-text-field';
import { SearchField } from '@/components/ui/inputs/search-field';
import { SegmentedControl } from '@/components/ui/inputs/segmented-control';
import { SelectField } from '@/components/ui/inputs/pickers/select-field';
import { TextField } from '@/components/ui/inputs/text-field';
import { SwitchRow } from '@/components/ui/lists/list-row';
import { DragHandle, SortableList } from '@/components/ui/lists/sortable-list';
import { VirtualList } from '@/components/ui/lists/virtual-list';
import { Text } from '@/components/ui/text';
import { selectDate, selectOption } from '@/tests/pickers';
import { renderWithProviders } from '@/tests/render';

const SCOPES = [
  { value: 'own', label: 'Own' },
  { value: 'all', label: 'All' },
];

const callback = jest.fn();

describe('Button', () => {
  it('calls onPress without the event', async () => {
    renderWithProviders(<Button label="Save" onPress={callback} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(callback).toHaveBeenCalledWith();
  });

  it('ignores a press while loading', async () => {
    renderWithProviders(<Button label="Save" isLoading onPress={callback} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

    expect(callback).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  function NameForm() {
    const { control, handleSubmit } = useForm({ defaultValues: { name: '' } });
    return (
      <>
        <FormTextField control={control} name="name" label="Name" />
        <Button label="Save" onPress={handleSubmit((values) => callback(values))} />
      </>
    );
  }

  it('exposes its error as an alert', () => {
    renderWithProviders(<TextField label="Amount" error="Required" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Required');
  });

  it('reveals a password on request', async () => {
    renderWithProviders(<TextField label="Password" isPassword />);

    await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('submits its text through react-hook-form', async () => {
    renderWithProviders(<NameForm />);

    await userEvent.type(screen.getByLabelText('Name'), 'Facilities');
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(callback).toHaveBeenCalledWith({ name: 'Facilities' });
  });
});

describe('SearchField', () => {
  it('clears its text', async () => {
    renderWithProviders(<SearchField placeholder="Search records" value="tap" onChangeText={callback} />);

    await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));

    expect(callback).toHaveBeenCalledWith('');
  });
});

describe('SelectField', () => {
  it('reports the selected option', async () => {
    renderWithProviders(<SelectField label="Read" options={SCOPES} value="own" onChange={callback} />);

    await selectOption('Read', 'All');

    expect(callback).toHaveBeenCalledWith('all');
  });

  it('shows the placeholder for a value that is not an option', () => {
    renderWithProviders(<SelectField label="Read" options={SCOPES} value="removed" onChange={callback} />);

    expect(screen.getByRole('combobox', { name: 'Read' })).toHaveTextContent('Choose');
  });
});

describe('DateField', () => {
  it('shows its value in the local format', () => {
    renderWithProviders(<DateField label="Due" value="2027-02-08" onChange={callback} />);

    expect(screen.getByRole('button', { name: 'Due' })).toHaveTextContent('8 Feb 2027');
  });

  it('reports the selected day as a calendar date', async () => {
    renderWithProviders(<DateField label="Due" value={null} onChange={callback} />);

    await selectDate('Due', '2027-03-01');

    expect(callback).toHaveBeenCalledWith('2027-03-01');
  });

  it('calls onClear', async () => {
    renderWithProviders(<DateField label="Due" value="2027-02-08" onChange={jest.fn()} onClear={callback} />);

    await userEvent.press(screen.getByRole('button', { name: 'Clear Due' }));

    expect(callback).toHaveBeenCalledTimes(1);
  });
});

describe('selection controls', () => {
  it('toggles a SwitchRow', async () => {
    renderWithProviders(<SwitchRow title="Create records" value onChange={callback} />);

    await userEvent.press(screen.getByRole('switch', { name: 'Create records', checked: true }));

    expect(callback).toHaveBeenCalledWith(false);
  });

  it('selects a segment', async () => {
    renderWithProviders(<SegmentedControl label="Read" options={SCOPES} value="own" onChange={callback} />);

    await userEvent.press(screen.getByRole('radio', { name: 'All', checked: false }));

    expect(callback).toHaveBeenCalledWith('all');
  });

  it('exposes the selected state of a Chip', () => {
    renderWithProviders(<Chip label="Open" isSelected onPress={callback} />);

    expect(screen.getByRole('button', { name: 'Open' })).toBeSelected();
  });
});

describe('feedback', () => {
  it('retries from a Banner', async () => {
    renderWithProviders(<Banner tone="danger" message="No connection" onRetry={callback} />);

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('clamps the value of a ProgressBar', () => {
    renderWithProviders(<ProgressBar label="Upload" progress={1.4} />);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
  });

  it('labels a SkeletonList as loading', () => {
    renderWithProviders(<SkeletonList />);

    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Loading');
  });
});

describe('SortableList', () => {
  function renderSortableList() {
    renderWithProviders(
      <SortableList
        items={['Amount', 'Type', 'Date']}
        getKey={(item) => item}
        renderItem={({ item }) => <DragHandle label={item} />}
        onReorder={callback}
      />,
    );
  }

  it('reorders through an accessibility action', () => {
    renderSortableList();

    fireEvent(screen.getByLabelText('Reorder Amount'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    expect(callback).toHaveBeenCalledWith(['Type', 'Amount', 'Date'], { fromIndex: 0, toIndex: 1 });
  });

  it('omits the upward move on the first row', () => {
    renderSortableList();

    expect(screen.getByLabelText('Reorder Amount')).toHaveProp('accessibilityActions', [
      { name: 'moveDown', label: 'Move down' },
    ]);
  });
});

describe('VirtualList', () => {
  it('renders its rows', async () => {
    renderWithProviders(<VirtualList data={['Amount', 'Type']} renderItem={({ item }) => <Text>{item}</Text>} />);

    expect(await screen.findByText('Type')).toBeOnTheScreen();
  });

  it('gives FlashList no data from a render that React does not commit', async () => {
    const getKey = jest.fn((item: string) => item);
    const rows = ['Amount', 'Type'];
    const pendingPromise = new Promise<null>(() => {});
    const SuspendedSibling = () => use(pendingPromise);

    function GrowingList() {
      const [data, setData] = useState(rows);
      return (
        <Suspense>
          <Button label="Grow" onPress={() => startTransition(() => setData([...rows, 'Date']))} />
          <VirtualList data={data} keyExtractor={getKey} renderItem={({ item }) => <Text>{item}</Text>} />
          {data !== rows && <SuspendedSibling />}
        </Suspense>
      );
    }
    renderWithProviders(<GrowingList />);

    await act(async () => fireEvent.press(screen.getByText('Grow')));

    expect(new Set(getKey.mock.calls.map(([item]) => item))).toEqual(new Set(rows));
  });
});
