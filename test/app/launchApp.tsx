import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import {App} from 'App';
import type {InitialRoute} from 'scenes';
import {createFakeServices, type FakeServices} from 'test/fakes';

/** Renders the whole app and waits for its first scene. Pass the same `services` again to restart it. */
export async function launchApp({
  services = createFakeServices(),
  initialRoute,
}: {services?: FakeServices; initialRoute?: InitialRoute} = {}) {
  render(<App services={services} initialRoute={initialRoute} />);
  await waitFor(() =>
    expect(
      screen.getAllByRole('heading', {includeHiddenElements: true}),
    ).not.toHaveLength(0),
  );
  await flushUpdates();
  return services;
}

/** Lets pending database work finish and render. */
export async function flushUpdates() {
  await act(() => new Promise(resolve => setTimeout(resolve, 0)));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
  await flushUpdates();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
