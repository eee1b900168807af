import type {
  CrewCredentials,
  CrewEvent,
  PostReceipt,
  SocketRequest,
} from 'features/crewProtocol';

export type HttpRequest = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  credentials: CrewCredentials;
  /** JSON, unless `contentType` is given. */
  body?: object;
  contentType?: string;
  responseType?: 'json' | 'arraybuffer';
};

type WithoutRequestId<Request> = Request extends unknown
  ? Omit<Request, 'requestId'>
  : never;

export type CrewRequest = WithoutRequestId<SocketRequest>;

export type CrewSocket = {
  /** Resolves once the server has accepted the credentials. */
  ready: Promise<void>;
  /** Resolves on the ack, with a receipt for `post.new`. */
  sendRequest(request: CrewRequest): Promise<PostReceipt | undefined>;
  closeSocket(): void;
};

export type SocketListener = {
  onEvent(event: CrewEvent): void;
  /** Called when a socket that was ready is lost, and not after `closeSocket`. */
  onClose(): void;
};

/** Every failure is a `CrewError`. An unreachable server has the code `unavailable`. */
export type CrewServer = {
  /** Null when the build has no server address. */
  url: string | null;
  /** Resolves with the response body. */
  sendRequest(request: HttpRequest): Promise<unknown>;
  openSocket(
    credentials: CrewCredentials,
    listener: SocketListener,
  ): CrewSocket;
};
