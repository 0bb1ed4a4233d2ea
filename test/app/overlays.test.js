import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, Sheet } from '../../src/components/common';
import { refreshTopics } from '../../src/services/queryClient';
import { askToConfirm } from '../../src/store/useDialogStore';
import { tap } from './support/gestures';
import { createWorld, ME, renderScreen } from './support/render';
import { renderApp } from './support/renderApp';

const ask = () => askToConfirm({ title: 'Sure?', confirmLabel: 'Yes' });

const Opener = ({ name, children }) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button title={`Open ${name}`} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={name} onClose={() => setOpen(false)}>
        {children}
      </Sheet>
    </>
  );
};

const StackingScreen = () => (
  <Opener name="first">
    <Opener name="second">
      <Button title="Ask" onPress={ask} />
    </Opener>
  </Opener>
);

// Queries by role skip whatever a screen reader would.
const reachableButtons = () =>
  screen.getAllByRole('button').map(button => button.props.accessibilityLabel);

test('a screen reader reaches only the top sheet or dialog, and then what it uncovers', async () => {
  await renderScreen(StackingScreen);
  await tap('Open first');
  expect(reachableButtons()).toEqual(['Close', 'Open second']);
  await tap('Open second');
  expect(reachableButtons()).toEqual(['Close', 'Ask']);
  await tap('Ask');
  expect(reachableButtons()).toEqual(['Yes', 'Cancel']);

  await tap('Cancel');
  expect(reachableButtons()).toEqual(['Close', 'Ask']);
  await tap('Close');
  expect(reachableButtons()).toEqual(['Close', 'Open second']);
  await fireEventAsync(screen.getByLabelText('first'), 'accessibilityEscape');
  expect(reachableButtons()).toEqual(['Open first']);
});

test('a screen that closes with its sheet open leaves the next one reachable', async () => {
  const { navigation } = await renderScreen(StackingScreen);
  await tap('Open first');
  await act(async () =>
    navigation.resetRoot({ routes: [{ name: 'UnderTest', key: 'afresh' }] }),
  );
  expect(reachableButtons()).toEqual(['Open first']);
});

test('a warning covers the app and its open sheet until it is lifted', async () => {
  const { server } = await renderApp({
    world: createWorld({ token: 'token' }),
    replies: { 'GET /me': ME, 'GET /me/sanction': { sanction: null } },
  });
  const become = status => {
    server.replies['GET /me'] = { ...ME, status };
    return act(() => refreshTopics('me'));
  };
  await tap('Filters');

  await become('warned');
  expect(reachableButtons()).toHaveLength(1);
  expect(screen.queryByRole('tab')).toBeNull();

  await become('active');
  await tap('Close');
  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
});
