import {screen} from '@testing-library/react-native';

import {launchApp, pressControl} from 'test/app/launchApp';
import {createFakeServices} from 'test/fakes';

test('a language change does not open the launch link again', async () => {
  const services = createFakeServices();
  services.links.initialUrl = 'rallycall://display?code=invalid';
  await launchApp({services});
  await pressControl('Back');
  await pressControl('Settings');
  await pressControl('Español', 'radio');
  expect(screen.getByRole('heading', {name: 'Ajustes'})).toBeOnTheScreen();
});

test('Home offers a restore on first use', async () => {
  await launchApp();
  await pressControl('Restore my matches');
  expect(screen.getByText('Save a backup')).toBeOnTheScreen();
});
