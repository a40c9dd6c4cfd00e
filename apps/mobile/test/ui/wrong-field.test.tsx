import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, ScrollView, TextInput, View } from 'react-native';
import { FormPills } from '@/components/forms/form-pills';
import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';

function requireBoth(values) {
  const missing = ['name', 'gender'].filter((name) => !values[name]);
  return {
    values,
    errors: Object.fromEntries(missing.map((name) => [name, { type: 'required' }])),
  };
}

function Form({ Container }) {
  const { control, handleSubmit } = useForm({ resolver: requireBoth });
  return (
    <Container open title="Profile">
      <FormTextField control={control} name="name" label="Name" />
      <FormPills control={control} name="gender" label="Gender" options={[]} />
      <Button label="Continue" onPress={handleSubmit(() => {})} />
    </Container>
  );
}

jest.useFakeTimers();

test.each([
  ['screen', Screen],
  ['sheet', Sheet],
])('a %s scrolls to its first wrong field and focuses it', async (_, Container) => {
  jest.clearAllMocks();
  View.prototype.measureLayout.mockImplementation((_content, answer) => answer(0, 700));
  const submit = () => act(async () => fireEvent.press(screen.getByText('Continue')));
  render(<Form Container={Container} />);

  await submit();
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(TextInput.prototype.focus).toHaveBeenCalled();
  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();

  fireEvent.changeText(screen.getByLabelText('Name'), 'Ana');
  ScrollView.prototype.scrollTo.mockClear();
  await submit();
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 652 });
  expect(AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[1]).toBe('focus');
});
