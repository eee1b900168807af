/** The content of test/fixtures/version1. It must not change once that version is released. */
import type {PostContent, PublishedPost} from 'features/crews';
import {addGamePoint} from 'features/events';
import {abandonMatch, appendAction, type Match} from 'features/matches';
import {createPlaceholderId} from 'features/players';
import type {MatchAction} from 'features/scoring';
import {saveCourt} from 'repositories/courts';
import {insertBlock, replaceReports} from 'repositories/crewModeration';
import {insertPost, saveMedia} from 'repositories/crewPosts';
import {replacePlayerLinks, saveCrewDetails} from 'repositories/crews';
import {saveEventRecords} from 'repositories/events';
import {deleteMatchRecord} from 'repositories/matches';
import {saveWatchReceipt} from 'repositories/watchReceipts';
import {saveWorkoutRecord} from 'repositories/workouts';
import {buildSharedMatch, buildSharedNight} from 'test/builders/crews';
import {buildPlayer, saveRecords} from 'test/builders/database';
import {buildEvent, playRounds} from 'test/builders/events';
import {buildMatch, buildPadelSetup, MATCH_START} from 'test/builders/matches';

import type {Device} from './devices';
import {buildWonMatch, CREW_ACCESS, saveEveryRecordType} from './records';

const CREW_ID = CREW_ACCESS.crews[0].id;
const MY_REF = CREW_ACCESS.identities[0].authorRef;
const MEMBER_REF = 'e'.repeat(32);

/** The tables with rows that neither the cloud nor a backup file holds. */
export const DEVICE_TABLES = [
  'crews',
  'crew_posts',
  'crew_totals',
  'crew_media',
  'crew_reports',
  'crew_player_links',
  'crew_blocks',
  'watch_receipts',
  'workouts',
];

/** An unfinished padel match from the watch, with both kinds of correction. */
function buildCorrectedMatch(): Match {
  const corrections: MatchAction[] = [
    {type: 'correctScore', points: {A: 2, B: 1}, games: {A: 3, B: 2}},
    {type: 'correctServer', team: 'A', playerIndex: 1},
  ];
  const match = corrections.reduce(
    (current, action) => appendAction(current, action, MATCH_START + 90_000),
    buildMatch({id: 'match-2', source: 'watch', winners: 'AB'}),
  );
  return abandonMatch(match, MATCH_START + 120_000);
}

/** A singles result against an unnamed player, with a tiebreak and a super tiebreak. */
function buildEnteredMatch(): Match {
  const setup = buildPadelSetup(
    {setsToWin: 2, superTiebreak: true},
    {teamA: ['me'], teamB: [createPlaceholderId('match-3', 'B', 0)]},
  );
  const sets = [
    {score: {A: 7, B: 6}, tiebreakPoints: {A: 7, B: 5}},
    {score: {A: 4, B: 6}},
    {score: {A: 10, B: 8}, isSuperTiebreak: true},
  ];
  return appendAction(
    buildMatch({id: 'match-3', source: 'manual', setup}),
    {type: 'enterResult', sets},
    MATCH_START,
  );
}

/** Every record type, in each shape that changes its encoding. */
export async function saveSyncedRecords(device: Device): Promise<void> {
  await saveEveryRecordType(device);
  const mexicano = playRounds(
    buildEvent({
      id: 'event-2',
      name: 'Mexicano',
      type: 'mexicano',
      playerCount: 5,
    }),
    1,
  );
  await device.writeRecords(async transaction => {
    await saveRecords(transaction, {
      players: [{...buildPlayer('noor', 'Noor'), isRemoved: true}],
      matches: [
        buildCorrectedMatch(),
        buildEnteredMatch(),
        buildWonMatch('deleted-match'),
      ],
    });
    await deleteMatchRecord(transaction, 'deleted-match');
    await saveCourt(transaction, {
      id: 'court-2',
      name: 'Club',
      coordinates: null,
    });
    await saveEventRecords(
      transaction,
      addGamePoint(mexicano, {roundIndex: 1, courtIndex: 0}, 'B'),
    );
  });
}

function buildPosts(): PublishedPost[] {
  const contents: PostContent[] = [
    {kind: 'text', text: 'Thursday?'},
    {
      kind: 'photo',
      text: '',
      photo: {mimeType: 'image/jpeg', width: 4, height: 3},
    },
    {
      kind: 'result',
      text: '',
      result: buildSharedMatch({A: [MY_REF], B: [MEMBER_REF]}),
    },
    {kind: 'result', text: '', result: buildSharedNight([MY_REF, MEMBER_REF])},
  ];
  return contents.map((content, index) => ({
    crewId: CREW_ID,
    id: index + 1,
    clientId: `post-${index + 1}`,
    authorRef: MEMBER_REF,
    content,
    mediaId: content.kind === 'photo' ? 'media-1' : null,
    createdAt: MATCH_START,
  }));
}

/** A live match, and rows in each of `DEVICE_TABLES`. Call `saveSyncedRecords` first. */
export async function saveDeviceRecords(device: Device): Promise<void> {
  await device.addMatch(buildMatch({id: 'live-match', winners: 'ABA'}));
  const posts = buildPosts();
  await device.writeRecords(async transaction => {
    await saveCrewDetails(transaction, CREW_ID, {
      myRef: MY_REF,
      lastSequence: posts.length,
      details: {
        name: 'Riverside',
        photo: null,
        ownerRef: MY_REF,
        inviteToken: null,
        members: [MY_REF, MEMBER_REF].map(authorRef => ({
          authorRef,
          name: authorRef === MY_REF ? 'Maya' : 'Leo',
          status: 'active',
          joinedAt: MATCH_START,
        })),
      },
    });
    for (const post of posts) {
      await insertPost(transaction, post);
    }
    await saveMedia(transaction, CREW_ID, 'media-1', '/9j/2Q==');
    await replaceReports(transaction, CREW_ID, [
      {
        clientId: 'report-1',
        reason: 'spam',
        createdAt: MATCH_START,
        post: posts[0],
      },
    ]);
    await replacePlayerLinks(transaction, CREW_ID, {leo: MEMBER_REF});
    await insertBlock(
      transaction,
      {authorRef: MEMBER_REF, name: 'Leo'},
      MATCH_START,
    );
    await saveWatchReceipt(transaction, 'match-2', {
      revision: 5,
      isClosed: true,
    });
    await saveWorkoutRecord(transaction, 'match-2', {
      writer: 'watch',
      status: 'saved',
    });
  });
}
