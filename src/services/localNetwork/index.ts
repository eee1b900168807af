export type ConnectionHandlers = {
  onData(bytes: Uint8Array): void;
  /** Called once, when the connection fails or the peer closes it; never after `close`. */
  onClose(): void;
};

/** One TCP connection. */
export type Connection = {
  /** Must be called in the same tick in which the connection is received. */
  setHandlers(handlers: ConnectionHandlers): void;
  /** Bytes sent before the connection opens are queued; after it closes they are dropped. */
  send(bytes: Uint8Array): void;
  close(): void;
};

export type Listener = {port: number; close(): void};

export type LocalNetwork = {
  /** This device's IPv4 address on Wi-Fi, if it has one. */
  getAddress(): Promise<string | null>;
  /** Port 0 takes any free port. Rejects when `port` is in use. */
  listen(
    port: number,
    onConnection: (connection: Connection) => void,
  ): Promise<Listener>;
  connect(host: string, port: number): Connection;
};
