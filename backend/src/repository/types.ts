import type {
  CrewEvent,
  EncryptedValue,
  ServerCrew,
  ServerMember,
  ServerPost,
} from 'features/crewProtocol';

export type CrewRecord = Omit<ServerCrew, 'members'> & {
  inviteTokenHash: string;
  storageBytes: number;
};

export type MemberStatus = Pick<ServerMember, 'authorRef' | 'status'>;

export type PostRecord = Omit<ServerPost, 'ciphertext'> & {
  /** Null once the post is deleted. */
  ciphertext: string | null;
  /** The sequence of the post's latest change: its creation or its deletion. */
  sequence: number;
};

export type MediaRecord = {
  crewId: string;
  id: string;
  authorRef: string;
  byteCount: number;
  isAttached: boolean;
  createdAt: number;
};

export type ReportRecord = EncryptedValue & {
  crewId: string;
  postId: number;
  reporterRef: string;
  createdAt: number;
};

/** Posts and reports travel by id, because a NOTIFY payload is limited to 8,000 bytes. */
export type CrewNotification = {
  recipientRefs: string[];
  event:
    | Exclude<CrewEvent, {type: 'post.new' | 'report.new'}>
    | {type: 'post.new'; crewId: string; postId: number}
    | {type: 'report.new'; crewId: string; clientId: string};
};

/** Storage only. The rules are in `services/`. */
export type CrewQueries = {
  findTokenHash(authorRef: string): Promise<string | undefined>;
  /** Inserts the author unless present, locks the row, and returns the stored hash. */
  registerAuthor(authorRef: string, tokenHash: string): Promise<string>;

  findCrew(crewId: string): Promise<CrewRecord | undefined>;
  /** Also blocks every other writer of the crew until the transaction ends. */
  lockCrew(crewId: string): Promise<CrewRecord | undefined>;
  /** Returns false when the id is taken. */
  insertCrew(crew: CrewRecord): Promise<boolean>;
  updateCrew(crew: CrewRecord): Promise<void>;
  /** Also deletes the crew's members, posts, media and reports. */
  deleteCrew(crewId: string): Promise<void>;
  listActiveCrewIds(authorRef: string): Promise<string[]>;
  sumStorageBytes(): Promise<number>;

  listMembers(crewId: string): Promise<ServerMember[]>;
  listMemberStatuses(crewId: string): Promise<MemberStatus[]>;
  saveMember(crewId: string, member: ServerMember): Promise<void>;

  findPost(crewId: string, id: number): Promise<PostRecord | undefined>;
  findPostByClientId(
    crewId: string,
    authorRef: string,
    clientId: string,
  ): Promise<PostRecord | undefined>;
  savePost(post: PostRecord): Promise<void>;
  /** Posts that are not deleted, by descending id. */
  listPosts(
    crewId: string,
    beforeId: number,
    limit: number,
  ): Promise<ServerPost[]>;
  /** All posts, by ascending sequence. */
  listChangedPosts(
    crewId: string,
    afterSequence: number,
    limit: number,
  ): Promise<PostRecord[]>;

  findMedia(crewId: string, id: string): Promise<MediaRecord | undefined>;
  saveMedia(media: MediaRecord): Promise<void>;
  deleteMedia(crewId: string, id: string): Promise<void>;
  listUnattachedMedia(
    createdBefore: number,
    limit: number,
  ): Promise<MediaRecord[]>;

  findReport(
    crewId: string,
    clientId: string,
  ): Promise<ReportRecord | undefined>;
  /** Returns false when the client id, or the pair of post and reporter, is already stored. */
  insertReport(report: ReportRecord): Promise<boolean>;
  /** Reports that are not dismissed, oldest first. */
  listOpenReports(crewId: string, limit: number): Promise<ReportRecord[]>;
  dismissReport(crewId: string, clientId: string): Promise<void>;
  /** Returns the deleted reports. */
  deleteReports(crewId: string, postId: number): Promise<ReportRecord[]>;

  /** Reaches the subscribers of every instance when the transaction commits, in commit order. */
  publishNotification(notification: CrewNotification): Promise<void>;
};

export type NotificationSubscriber = {
  onNotification(notification: CrewNotification): void;
  /** Notifications are lost while `isConnected` is false. */
  onConnectionChange(isConnected: boolean): void;
};

export type QueryWork<Result> = (queries: CrewQueries) => Promise<Result>;

export type CrewRepository = {
  /** For single reads outside a transaction. */
  queries: CrewQueries;
  /** Every read in `work` sees the same committed state. */
  runSnapshot<Result>(work: QueryWork<Result>): Promise<Result>;
  /** Resolves after the commit, and rolls back when `work` rejects. */
  runTransaction<Result>(work: QueryWork<Result>): Promise<Result>;
  /** Resolves once connected. The subscription lasts until `closeRepository`. */
  subscribeToNotifications(subscriber: NotificationSubscriber): Promise<void>;
  closeRepository(): Promise<void>;
};
