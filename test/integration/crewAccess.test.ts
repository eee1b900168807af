import {removeMember} from 'data/redux/crews/managementThunks';
import {postMessage} from 'data/redux/crews/postThunks';
import {invalidateRecords} from 'data/redux/recordsApi';
import {crewAccessSchema, isCrewOwner} from 'features/crews';
import {
  eraseCrewData,
  exportCrewAccess,
  hasOwnedCrew,
  importCrewAccess,
} from 'repositories/crewAccess';
import {listCrews} from 'repositories/crews';
import {waitUntil} from 'test/crews/crewDevice';
import {setUpCrewFixture} from 'test/crews/crewFixture';

const {startDevice, startOwnerAndMember} = setUpCrewFixture();

function exportAccess({database, services}, crewId?: string) {
  return exportCrewAccess(database, services.secureStorage, crewId);
}

async function copyAccess(source, target) {
  const json = JSON.stringify(await exportAccess(source));
  const access = crewAccessSchema.parse(JSON.parse(json));
  const addedIds = await target.database.runTransaction(transaction =>
    importCrewAccess(transaction, target.services.secureStorage, access),
  );
  target.dispatch(invalidateRecords(['crews', 'posts']));
  return addedIds;
}

function waitForRoles(device, expected) {
  return waitUntil(async () => {
    const crews = await listCrews(device.database);
    expect(
      crews.map(crew => [crew.name, crew.status, isCrewOwner(crew)]),
    ).toEqual(expected);
  });
}

test('the only owner changes phone: membership, authorship and ownership are restored', async () => {
  const {owner} = await startOwnerAndMember();
  await owner.postTexts('from the old phone');
  await owner.waitForTexts(['from the old phone']);
  const newPhone = await startDevice();

  await copyAccess(owner, newPhone);

  await waitForRoles(newPhone, [['Regulars', 'active', true]]);
  await newPhone.waitForTexts(['from the old phone']);
  expect((await newPhone.getPosts())[0].authorRef).toBe(
    (await newPhone.getCrew()).myRef,
  );
});

test('a phone with a different identity keeps its crew and posts to both', async () => {
  const {owner, member} = await startOwnerAndMember();
  const secondPhone = await startDevice();
  await secondPhone.createCrew('Office', 'Maya');

  await copyAccess(owner, secondPhone);

  await waitForRoles(secondPhone, [
    ['Office', 'active', true],
    ['Regulars', 'active', true],
  ]);
  await secondPhone.postTexts('to Office');
  await secondPhone.dispatch(
    postMessage((await owner.getCrew()).id, 'to Regulars'),
  );
  await secondPhone.waitForTexts(['to Office']);
  await member.waitForTexts(['to Regulars']);
});

test('a phone that joined its user’s own crew by link becomes the owner', async () => {
  const {owner, member: secondPhone} = await startOwnerAndMember();

  await copyAccess(owner, secondPhone);

  await waitForRoles(secondPhone, [['Regulars', 'active', true]]);
});

test('importing a removed identity does not cost the current membership', async () => {
  const {owner, member: lostPhone} = await startOwnerAndMember();
  const {myRef} = await lostPhone.getCrew();
  await owner.dispatch(removeMember(await owner.getCrew(), myRef));
  const newPhone = await startDevice();
  await newPhone.joinCrew(await owner.getInvite(), 'Leo');

  await copyAccess(lostPhone, newPhone);

  await newPhone.postTexts('still here');
  await owner.waitForTexts(['still here']);
});

test('a repeated import adds nothing', async () => {
  const {owner} = await startOwnerAndMember();
  const newPhone = await startDevice();
  expect(await copyAccess(owner, newPhone)).toHaveLength(1);

  expect(await copyAccess(owner, newPhone)).toEqual([]);
  expect(await exportAccess(newPhone)).toEqual(await exportAccess(owner));
});

test('an export can be limited to one crew', async () => {
  const {owner} = await startOwnerAndMember();
  await owner.createCrew('Office', 'Maya');
  const {id, key} = await owner.getCrew();

  expect((await exportAccess(owner, id)).crews).toEqual([{id, key}]);
});

test('only an owner has an owned crew', async () => {
  const {owner, member} = await startOwnerAndMember();
  expect(await hasOwnedCrew(owner.database)).toBe(true);
  expect(await hasOwnedCrew(member.database)).toBe(false);
});

test('erasing leaves no access, post or outbox entry', async () => {
  const {owner} = await startOwnerAndMember();
  await owner.postTexts('published');
  await owner.waitForTexts(['published']);
  await owner.setOnline(false);
  await owner.postTexts('pending');

  await eraseCrewData(owner.database, owner.services);

  expect(await exportAccess(owner)).toEqual({identities: [], crews: []});
  expect(await owner.database.executeSql('SELECT * FROM crew_posts')).toEqual(
    [],
  );
  expect(await owner.listOutbox()).toEqual([]);
});
