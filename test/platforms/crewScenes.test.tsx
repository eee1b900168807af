import {act, screen} from '@testing-library/react-native';

import {saveEventRecords} from 'repositories/events';
import {launchApp, pressControl, typeText} from 'test/app/launchApp';
import {buildPickedPhoto} from 'test/builders/crews';
import {buildPlayer, saveRecords, seedDatabase} from 'test/builders/database';
import {buildEvent, playRounds} from 'test/builders/events';
import {
  buildMatch,
  buildPadelSetup,
  expandLoveGames,
} from 'test/builders/matches';
import {setUpAppFixture} from 'test/crews/appFixture';

const {createMember, createServices, launchAndJoin} = setUpAppFixture();

test('the Crews tab leads through creation to the invite link', async () => {
  const services = await launchApp({
    services: createServices(),
    initialRoute: {name: 'Tabs', params: {tab: 'crews'}},
  });
  await pressControl('Start a crew');
  await typeText('Crew name', '  Regulars ');
  await typeText('Your name in the crew', 'Maya');
  await pressControl('Create crew');
  await pressControl('Invite players');
  await pressControl('Share invite link');

  expect(screen.getByLabelText('QR code of the invite link')).toBeOnTheScreen();
  expect(services.sharing.sharedTexts).toEqual([
    expect.stringMatching(
      /^Join Regulars on Rallycall: http:\S+\/join#\S{107}$/,
    ),
  ]);
});

test('a match shared from the composer credits its linked players', async () => {
  const leo = await createMember('Leo');
  const services = createServices();
  const match = buildMatch({
    setup: buildPadelSetup({setsToWin: 1}, {teamA: ['me'], teamB: ['rival']}),
    winners: expandLoveGames('AAAAAA'),
  });
  await seedDatabase(services, transaction =>
    saveRecords(transaction, {
      players: [buildPlayer('rival', 'Leonardo')],
      matches: [match],
    }),
  );
  await launchAndJoin(leo.link, services);

  await pressControl('Add to the feed');
  await pressControl('Share a match');
  await pressControl(/Maya against Leonardo/);
  await pressControl(/Not linked/);
  await pressControl('Leo', 'radio');
  await pressControl('Post');
  await screen.findByLabelText('Options for Maya’s post');
  await pressControl('Leaderboard', 'radio');

  expect(
    await screen.findByLabelText(/^1\. Maya: .*3.*1.*1/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^2\. Leo: .*1.*1.*0/)).toBeOnTheScreen();
});

test('a night waits for a first crew, and is then posted with its standings', async () => {
  const services = createServices();
  const players = ['P1', 'P2', 'P3', 'P4'].map(id => buildPlayer(id));
  await seedDatabase(services, async transaction => {
    await saveRecords(transaction, {players});
    await saveEventRecords(transaction, playRounds(buildEvent(), 3));
  });
  await launchApp({
    services,
    initialRoute: {name: 'ShareToCrew', params: {eventId: 'event-1'}},
  });
  await screen.findByText('No crew to post to yet');
  await pressControl('Join with a link');
  await typeText('Invite link', (await createMember('Leo')).link);
  await typeText('Your name in the crew', 'Maya');
  await pressControl('Join crew');

  await pressControl('Post');
  await pressControl(/won Thursday Americano/);

  expect(await screen.findByText('P4')).toBeOnTheScreen();
});

test('a photo from the composer opens in its own scene', async () => {
  const services = await launchAndJoin((await createMember('Leo')).link);
  services.photoPicker.nextPhoto = buildPickedPhoto();
  await pressControl('Add to the feed');
  await pressControl('Add a photo');
  await screen.findByText(/^Add a caption/);
  await pressControl('Send');

  await pressControl('Photo from Maya');

  expect(
    await screen.findByRole('heading', {name: 'Photo from Maya'}),
  ).toBeOnTheScreen();
});

test('an owner removes a reported post and renames the crew', async () => {
  const leo = await createMember('Leo');
  const postId = await leo.sendPost('Rackets for sale');
  await leo.reportPost(postId, leo.authorRef, 'spam');
  await launchAndJoin(leo.link);
  await act(async () => leo.api.transferCrew(await leo.getNewestMemberRef()));

  await pressControl('Review');
  await screen.findByText('Spam');
  await pressControl('Remove post');
  await pressControl('Delete');
  await screen.findByText('Nothing to review');
  await pressControl('Back');
  await pressControl('Members', 'radio');
  await pressControl('Edit crew');
  await typeText('Crew name', 'Pros');
  await pressControl('Save');

  expect(await screen.findByRole('heading', {name: 'Pros'})).toBeOnTheScreen();
  expect(await act(leo.listPosts)).toEqual([]);
});

test('a web address in a post opens in the browser', async () => {
  const leo = await createMember('Leo');
  await leo.sendPost('Book at https://club.example/courts.');
  const {links} = await launchAndJoin(leo.link);

  await pressControl('https://club.example/courts', 'link');

  expect(links.openedUrls).toEqual(['https://club.example/courts']);
});
