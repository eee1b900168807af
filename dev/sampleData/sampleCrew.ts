import type {PostContent, SharedPlayer} from 'features/crews';
import type {CrewServer} from 'services/crewServer';
import {createRandomId} from 'services/random';
import {
  createScriptedMember,
  type ScriptedMember,
} from 'test/crews/scriptedMember';

import {drawSamplePhoto} from './sampleCrewPhoto';

const HOUR_MS = 3_600_000;
const MEMBER_NAMES = ['Inés', 'Noor', 'Tom', 'María de los Ángeles Fernández'];
const MESSAGES = [
  'Anyone for an hour tomorrow at 7?',
  'I have new balls. No more excuses.',
  'Running ten minutes late, warm up without me.',
];

export type SampleCrew = {
  link: string;
  postMessage(): Promise<unknown>;
  /** Makes the user the owner, with two reported posts to review. */
  transferToUser(): Promise<void>;
  removeUser(): Promise<unknown>;
};

function createMatchPost(
  [a1, a2, b1, b2]: SharedPlayer[],
  hoursAgo: number,
  scores: [number, number][],
): PostContent {
  const startedAt = Date.now() - hoursAgo * HOUR_MS;
  const [lastA, lastB] = scores[scores.length - 1];
  return {
    kind: 'result',
    text: '',
    result: {
      kind: 'match',
      id: createRandomId(),
      sport: 'padel',
      startedAt,
      endedAt: startedAt + HOUR_MS,
      winner: lastA > lastB ? 'A' : 'B',
      sets: scores.map(([A, B]) => ({score: {A, B}})),
      teams: {A: [a1, a2], B: [b1, b2]},
    },
  };
}

function createNightPost(players: SharedPlayer[]): PostContent {
  return {
    kind: 'result',
    text: '',
    result: {
      kind: 'event',
      id: createRandomId(),
      name: 'Thursday Americano',
      startedAt: Date.now() - 20 * HOUR_MS,
      standings: players.map(({name, authorRef}, index) => ({
        name,
        authorRef,
        rank: index + 1,
        points: 121 - index * 9,
      })),
    },
  };
}

/** Creates a crew of scripted members with a feed. They last until the page is reloaded. */
export async function createSampleCrew(
  server: CrewServer,
): Promise<SampleCrew> {
  const leo = await createScriptedMember(server, 'Leo', {
    crewName: 'Riverside Regulars',
  });
  const others: ScriptedMember[] = [];
  for (const name of MEMBER_NAMES) {
    others.push(await createScriptedMember(server, name, {invite: leo.invite}));
  }
  const [ines, noor, tom, maria] = others;
  const photo = drawSamplePhoto();

  const spamId = await tom.sendPost('Selling rackets, 70% off, today only!!!');
  await tom.sendPost(
    createMatchPost([tom, maria, leo, noor], 900, [
      [3, 6],
      [4, 6],
    ]),
  );
  const photoId = await maria.sendPost(
    {kind: 'photo', text: 'Best light of the year on court 3.', photo},
    photo.base64,
  );
  await leo.sendPost(
    createMatchPost([leo, noor, ines, tom], 50, [
      [4, 6],
      [6, 3],
      [10, 7],
    ]),
  );
  await ines.sendPost('Rematch on Thursday. No excuses.');
  await noor.sendPost(createNightPost([noor, leo, tom, ines, maria]));

  let messageCount = 0;
  return {
    link: leo.link,
    postMessage: () =>
      others[messageCount % others.length].sendPost(
        MESSAGES[messageCount++ % MESSAGES.length],
      ),
    async transferToUser() {
      await ines.reportPost(spamId, tom.authorRef, 'spam');
      await noor.reportPost(spamId, tom.authorRef, 'spam');
      await tom.reportPost(photoId, maria.authorRef, 'other');
      await leo.api.transferCrew(await leo.getNewestMemberRef());
    },
    removeUser: async () =>
      leo.api.removeMember(await leo.getNewestMemberRef(), leo.createInvite()),
  };
}
