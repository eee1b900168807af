import {createDataLayerLink} from './dataLayerLink';

function createDataLayer() {
  return {
    getPeerStatus: jest.fn().mockResolvedValue('reachable'),
    sendMessage: jest.fn().mockResolvedValue(null),
    putQueuedItem: jest.fn().mockResolvedValue(null),
    putLatestItem: jest.fn().mockResolvedValue(null),
    takeFrames: jest.fn().mockResolvedValue([]),
    onInboxChange: jest.fn(),
    onPeerChange: jest.fn(),
  };
}

test.each([
  ['immediate', 'sendMessage', ['text']],
  ['queued', 'putQueuedItem', ['key', 'text']],
  ['latest', 'putLatestItem', ['text']],
] as const)('a %s frame goes through %s', (delivery, method, expectedCall) => {
  const dataLayer = createDataLayer();

  createDataLayerLink(dataLayer).sendFrame({
    key: 'key',
    delivery,
    text: 'text',
  });

  expect(dataLayer[method].mock.calls).toEqual([expectedCall]);
});

test('frames stored while the app was closed arrive before new ones', async () => {
  const dataLayer = createDataLayer();
  dataLayer.takeFrames
    .mockResolvedValueOnce(['stored'])
    .mockResolvedValueOnce(['new']);
  const frames: string[] = [];
  createDataLayerLink(dataLayer).subscribeToFrames(text => frames.push(text));

  await dataLayer.onInboxChange.mock.calls[0][0]();

  expect(frames).toEqual(['stored', 'new']);
});

test('a phone without Wear OS support has no watch', async () => {
  const dataLayer = createDataLayer();
  dataLayer.getPeerStatus.mockRejectedValue(new Error('17: API_UNAVAILABLE'));

  const status = await new Promise(
    createDataLayerLink(dataLayer).subscribeToStatus,
  );

  expect(status).toBe('unpaired');
});
