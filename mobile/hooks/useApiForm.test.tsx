import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { FormSheet } from '@/components/common/form/FormSheet';
import { MoneyField } from '@/components/common/form/MoneyField';
import { refusal, type Replies } from '@/testing/fakeServer';
import { renderScreen } from '@/testing/renderScreen';
import { useApiForm } from './useApiForm';

const onClose = jest.fn();
const confirmSave = jest.fn(() => true);

function AddFunds() {
  const form = useApiForm('fundWallet', {
    defaults: { amount: '' },
    check: ({ amount }) => ({ amount: amount === 66_600 ? 'Not that amount.' : null }),
    confirm: confirmSave,
    idempotent: true,
  });
  return (
    <FormSheet form={form} title="Add funds" submitLabel="Add" onClose={onClose}>
      <MoneyField
        form={form}
        name="amount"
        label="Amount"
        stepper={{ step: 5000, min: 5000, max: 20_000 }}
      />
    </FormSheet>
  );
}

const press = (name: string) => userEvent.press(screen.getByRole('button', { name }));

async function submit(typed: string, fundWallet: Replies['fundWallet'] = refusal(422)) {
  const { requests } = await renderScreen(<AddFunds />, { replies: { fundWallet } });
  fireEvent.changeText(screen.getByLabelText('Amount'), typed);
  await press('Add');
  return requests;
}

test.each([
  ['$1,000.50', '1000.50'],
  [' 1.000,5 ', '1000.50'],
  ['75', '75.00'],
])('%p is sent as %p', async (typed, amount) => {
  const requests = await submit(typed);
  await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([{ amount }]));
});

test.each([
  ['10', /Enter an amount from 50.00/],
  ['75.1234', /at most two decimals/],
  ['666', /Not that amount/],
])('%p is refused before anything is sent', async (typed, message) => {
  const requests = await submit(typed);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('nothing is sent when the confirmation is declined', async () => {
  confirmSave.mockReturnValueOnce(false);
  const requests = await submit('75');
  await waitFor(() => expect(confirmSave).toHaveBeenCalledWith({ amount: 7500 }));
  expect(requests).toEqual([]);
});

test("the server's refusals are all shown, and what was typed stays", async () => {
  await submit(
    '75',
    refusal(422, { fields: { amount: 'Too much today.', card: 'No such card.' } }),
  );
  expect(await screen.findByText('Too much today.')).toBeOnTheScreen();
  expect(screen.getByText('No such card.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('75');

  fireEvent.changeText(screen.getByLabelText('Amount'), '60');
  await waitFor(() => expect(screen.queryByText('Too much today.')).toBeNull());
});

test('a retry repeats the idempotency key, and another amount gets a new one', async () => {
  const requests = await submit('75', refusal(503, { message: 'Busy.' }));
  await screen.findByText('Busy.');
  await press('Retry');
  await screen.findByText('Busy.');
  await press('Increase amount');
  await press('Add');

  await waitFor(() => expect(requests).toHaveLength(3));
  const [first, retry, changed] = requests.map(({ headers }) => headers['Idempotency-Key']);
  expect(retry).toBe(first);
  expect(changed).not.toBe(first);
  expect(requests[2]?.body).toEqual({ amount: '125.00' });
});

test('closing asks before typed text is lost', async () => {
  await renderScreen(<AddFunds />);
  fireEvent.changeText(screen.getByLabelText('Amount'), '75');
  await press('Cancel');
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
  await press('Cancel');
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});
