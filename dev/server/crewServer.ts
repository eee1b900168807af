export type DevCrewServer = {
  url: string;
  /** Says which server runs, for the terminal. */
  description: string;
  closeServer(): Promise<void>;
};

export async function startDevCrewServer(_options: {
  port: number;
}): Promise<DevCrewServer> {
  return {url: '', description: 'none', closeServer: async () => undefined};
}
