import type {SharedMatch, SharedNight} from 'features/crews';

type MemberRefs = (string | null)[];

/** `A` and `B` hold the member linked to each player, who has the same name. */
export function buildSharedMatch({
  A,
  B,
  ...overrides
}: {A: MemberRefs; B: MemberRefs} & Partial<SharedMatch>): SharedMatch {
  const buildTeam = (refs: MemberRefs) =>
    refs.map(authorRef => ({name: authorRef, authorRef}));
  return {
    kind: 'match',
    id: 'match',
    sport: 'padel',
    startedAt: 0,
    endedAt: 60,
    winner: 'A',
    sets: [{score: {A: 6, B: 4}}],
    teams: {A: buildTeam(A), B: buildTeam(B)},
    ...overrides,
  };
}

export function buildSharedNight(rankedRefs: string[]): SharedNight {
  return {
    kind: 'event',
    id: 'night',
    name: 'Thursday Americano',
    startedAt: 0,
    standings: rankedRefs.map((authorRef, index) => ({
      name: authorRef,
      authorRef,
      rank: index + 1,
      points: 100 - index,
    })),
  };
}

/** The segments of a JPEG around `pixels`, with `comment` as its metadata. It cannot be displayed. */
export function buildPickedPhoto(pixels = 'pixels', comment = '') {
  const metadata =
    comment && `\xff\xfe\0${String.fromCharCode(comment.length + 2)}${comment}`;
  const file = `\xff\xd8${metadata}\xff\xda\0\x02${pixels}\xff\xd9`;
  return {
    uri: 'file:///photo.jpg',
    mimeType: 'image/jpeg' as const,
    width: 4,
    height: 3,
    base64: Buffer.from(file, 'latin1').toString('base64'),
  };
}
