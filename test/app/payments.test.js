import { fireEventAsync, screen } from '@testing-library/react-native';
import { CardScreen } from '../../src/features/payments/screens/CardScreen';
import { PaymentHistoryScreen } from '../../src/features/payments/screens/PaymentHistoryScreen';
import { queryClient } from '../../src/services/queryClient';
import { renderScreen, setOnline } from './support/render';
import { refuse } from './support/scriptedServer';

const press = async name =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

describe('the card screen', () => {
  const SETUP = { setupToken: 'seti_1', publishableKey: 'pk_1' };
  const CONFIRM = 'POST /me/card/confirm';
  const SAVED = { card: { brand: 'jcb', last4: '0505' } };

  const openWithoutCard = () =>
    renderScreen(CardScreen, {
      me: { card: null, cardRegistered: false },
      replies: {
        'GET /me/card': { card: null },
        'POST /me/card/setup': SETUP,
        [CONFIRM]: SAVED,
      },
    });
  const posts = server =>
    server.requests
      .map(({ route }) => route)
      .filter(route => route.startsWith('POST'));

  test("shows a card saved in the provider's sheet, and the account has it at once", async () => {
    const { world } = await openWithoutCard();
    await press('Add a card');
    expect(
      await screen.findByLabelText('JCB card ending in 0505'),
    ).toBeOnTheScreen();
    expect(world.cardSheet.collectCard).toHaveBeenCalledWith(SETUP);
    expect(queryClient.getQueryData(['me']).cardRegistered).toBe(true);
  });

  test("closing the sheet saves nothing and spends none of the day's tries", async () => {
    const { server, world } = await openWithoutCard();
    world.cardSheet.collectCard.mockResolvedValue(false);
    await press('Add a card');
    await press('Add a card');
    expect(world.cardSheet.collectCard).toHaveBeenCalledTimes(2);
    expect(posts(server)).toEqual(['POST /me/card/setup']);
    expect(screen.getByText('No card yet')).toBeOnTheScreen();
  });

  test.each([
    ['no_reply', /couldn't reach Genchi/, 'Try again', 1],
    ['card_not_saved', /card wasn't saved/, 'Add a card', 2],
  ])(
    'after %s, the card is typed again only if it must be',
    async (code, message, button, sheets) => {
      const { server, world } = await openWithoutCard();
      server.replies[CONFIRM] = refuse(code);
      await press('Add a card');
      expect(await screen.findByText(message)).toBeOnTheScreen();

      server.replies[CONFIRM] = SAVED;
      await press(button);
      expect(await screen.findByText('Card saved.')).toBeOnTheScreen();
      expect(world.cardSheet.collectCard).toHaveBeenCalledTimes(sheets);
    },
  );

  test('shows the card offline, and does not offer to replace it', async () => {
    await renderScreen(CardScreen, {
      replies: { 'GET /me/card': refuse('internal_error') },
    });
    await screen.findByLabelText('Visa card ending in 4242');
    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Replace card' })).toBeDisabled();
  });
});

describe('payment history', () => {
  const PAYMENT = {
    id: 'p1',
    groupId: 'g1',
    amountYen: 500,
    state: 'captured',
    reason: null,
    inFlight: null,
    updatedAt: '2027-07-31T15:30:00Z',
    event: {
      title: 'Blue Comet Arena Tour',
      venueName: 'Harbour Arena',
      startsAt: '2027-08-08T09:00:00Z',
    },
  };

  const openHistory = (changes, me) =>
    renderScreen(PaymentHistoryScreen, {
      me,
      replies: {
        'GET /me/payments': {
          items: [{ ...PAYMENT, ...changes }],
          nextCursor: null,
        },
      },
    });

  test.each([
    ['Paid', {}, 'Charged on 1 August 2027.'],
    ['On hold', { state: 'authorized' }, /only when the group is confirmed/],
    [
      'Hold released',
      { state: 'released', reason: 'too_few_members' },
      /didn't reach three/,
    ],
    [
      'Refunded',
      { state: 'refunded', reason: 'event_cancelled' },
      'The event was cancelled.',
    ],
    ['Payment failed', { state: 'failed' }, 'You were not charged.'],
    ['Refund on its way', { inFlight: 'refund' }, /going back to the card/],
    ['Refund delayed', { refundFailed: true }, /didn't reach your card/],
  ])('explains a fee that reads "%s"', async (label, changes, explanation) => {
    await openHistory(changes);
    expect(await screen.findByText(label)).toBeOnTheScreen();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  test('a fee leads to its group', async () => {
    const { currentRoute } = await openHistory();
    await press(/Blue Comet/);
    expect(currentRoute()).toMatchObject({
      name: 'GroupDetail',
      params: { groupId: 'g1' },
    });
  });

  test('a suspended member sees fees, with no way into a group', async () => {
    await openHistory({}, { status: 'suspended' });
    expect(await screen.findByText('¥500')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Blue Comet/ })).toBeNull();
  });
});
