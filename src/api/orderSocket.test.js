import { focusManager, onlineManager } from '@tanstack/react-query';

import {
  createCrewStep,
  createHeartbeatStep,
  createLocationStep,
  createNoCrewScript,
  createStatusStep,
  HEARTBEAT_INTERVAL_MS,
} from '../../dev/replay/replayScripts';
import {
  openReplaySocket,
  waitForCalls,
  waitForClose,
  waitUntil,
} from '../../dev/replay/openReplaySocket';
import { getServerTime } from './serverClock';

const HEARTBEAT = createHeartbeatStep();
const SERVER_RESTART = { closeCode: 1012 };
// Ends a script, so that a test can tell when the events before it have been handled.
const SENTINEL_LOCATION = createLocationStep({ workerId: 'sentinel', offsetMs: 0 });

describe('events', () => {
  it('sends the token as a subprotocol and not in the URL', async () => {
    const { server, onStateChange } = await openReplaySocket([HEARTBEAT]);
    await waitForCalls(onStateChange, 1);

    expect(server.requests).toEqual([
      { url: '/ws?orderId=order-1', protocols: ['bearer', 'session-token'] },
    ]);
  });

  it('sets the server clock from a heartbeat', async () => {
    const { onStateChange } = await openReplaySocket([createHeartbeatStep(90_000)]);
    await waitForCalls(onStateChange, 1);

    expect(getServerTime().toISOString()).toBe('2027-01-09T11:01:30.000Z');
  });

  const assigned = createStatusStep({ status: 'assigned', version: 2 });
  const enRoute = createStatusStep({ status: 'en_route', version: 3 });
  it.each([
    ['two statuses in order', 2, [assigned, enRoute]],
    ['a crew change', 1, [createCrewStep(2)]],
    ['a status and the crew of the same version', 1, [assigned, createCrewStep(2)]],
    ['a repeated status', 1, [assigned, assigned]],
    ['two statuses out of order', 1, [enRoute, assigned]],
  ])('after the refetch on connection, %s cause %i more', async (_, refetchCount, steps) => {
    const { refetchOrder, onLocation } = await openReplaySocket([
      HEARTBEAT,
      ...steps,
      SENTINEL_LOCATION,
    ]);
    await waitForCalls(onLocation, 1);

    expect(refetchOrder).toHaveBeenCalledTimes(1 + refetchCount);
  });

  it("ignores a position older than the same worker's last one", async () => {
    const { onLocation } = await openReplaySocket([
      createLocationStep({ workerId: 'driver', offsetMs: 10_000 }),
      createLocationStep({ workerId: 'driver', offsetMs: 5_000 }),
      createLocationStep({ workerId: 'mover', offsetMs: 5_000 }),
    ]);
    await waitForCalls(onLocation, 2);

    expect(onLocation.mock.calls.flat()).toMatchObject([
      { workerId: 'driver', recordedAt: '2027-01-09T11:00:10.000Z' },
      { workerId: 'mover', recordedAt: '2027-01-09T11:00:05.000Z' },
    ]);
  });

  it('keeps one connection through 10 silent minutes, then refetches for no_crew', async () => {
    const { refetchOrder, onStateChange } = await openReplaySocket(createNoCrewScript());
    await waitForCalls(onStateChange, 1);
    const onMessage = jest.fn();
    WebSocket.mock.results[0].value.on('message', onMessage);

    for (let heartbeatCount = 1; heartbeatCount <= 40; heartbeatCount += 1) {
      expect(refetchOrder).toHaveBeenCalledTimes(1);
      jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
      await waitForCalls(onMessage, heartbeatCount);
    }
    await waitForCalls(refetchOrder, 2);

    expect(getServerTime().toISOString()).toBe('2027-01-09T11:10:00.000Z');
    expect(WebSocket).toHaveBeenCalledTimes(1);
  });
});

describe('reconnection', () => {
  async function measureNextBackoffMs() {
    await waitForClose();
    const closedAtMs = Date.now();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAtMs;
  }

  it('refetches the order after reconnecting', async () => {
    const { refetchOrder, onStateChange } = await openReplaySocket(
      [HEARTBEAT, { ...SERVER_RESTART, delayMs: 5_000 }],
      [HEARTBEAT],
    );
    await waitForCalls(onStateChange, 1);

    jest.advanceTimersByTime(5_000);
    await waitForClose();
    jest.advanceTimersByTime(1_000);
    await waitForCalls(onStateChange, 3);

    expect(onStateChange.mock.calls.flat()).toEqual(['open', 'reconnecting', 'open']);
    expect(refetchOrder).toHaveBeenCalledTimes(2);
  });

  it('doubles the backoff up to 30 s', async () => {
    await openReplaySocket([SERVER_RESTART]);

    const backoffsMs = [];
    while (backoffsMs.length < 7) backoffsMs.push(await measureNextBackoffMs());

    expect(backoffsMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
  });

  it('resets the backoff after a successful connection', async () => {
    const { onStateChange } = await openReplaySocket(
      [SERVER_RESTART],
      [HEARTBEAT, { ...SERVER_RESTART, delayMs: 5_000 }],
    );
    await measureNextBackoffMs();
    await waitUntil(() => onStateChange.mock.lastCall[0] === 'open');

    jest.advanceTimersByTime(5_000);

    expect(await measureNextBackoffMs()).toBe(1_000);
  });

  it.each([
    [34_999, 'open'],
    [35_000, 'reconnecting'],
  ])('after %i ms without a heartbeat the state is %s', async (durationMs, expectedState) => {
    const { onStateChange } = await openReplaySocket([HEARTBEAT]);
    await waitForCalls(onStateChange, 1);

    jest.advanceTimersByTime(durationMs);

    expect(onStateChange).toHaveBeenLastCalledWith(expectedState);
  });

  it('repeats a failed refetch on a new connection', async () => {
    const { refetchOrder, onStateChange } = await openReplaySocket([HEARTBEAT]);
    refetchOrder.mockRejectedValueOnce(new Error('Request failed with status 503'));

    await measureNextBackoffMs();
    await waitForCalls(onStateChange, 2);

    expect(onStateChange.mock.calls.flat()).toEqual(['reconnecting', 'open']);
  });

  it('replaces the connection on return to the foreground', async () => {
    const { server, refetchOrder } = await openReplaySocket([HEARTBEAT]);
    await waitForCalls(refetchOrder, 1);

    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await waitForCalls(refetchOrder, 2);

    expect(server.requests).toHaveLength(2);
  });

  it('skips the backoff when the app is back online', async () => {
    await openReplaySocket([SERVER_RESTART]);
    await waitForClose();

    onlineManager.setOnline(false);
    onlineManager.setOnline(true);

    expect(WebSocket).toHaveBeenCalledTimes(2);
  });
});

describe('closing', () => {
  function triggerEveryReconnection() {
    jest.advanceTimersByTime(120_000);
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
  }

  it.each([
    [4401, 1],
    [4404, 0],
  ])('close code %i calls onUnauthorized %i times', async (closeCode, callCount) => {
    const { onUnauthorized } = await openReplaySocket([{ closeCode }]);
    await waitForClose();

    expect(onUnauthorized).toHaveBeenCalledTimes(callCount);
  });

  it.each([4401, 4404])('never reconnects after close code %i', async (closeCode) => {
    await openReplaySocket([{ closeCode }]);
    await waitForClose();

    triggerEveryReconnection();

    expect(WebSocket).toHaveBeenCalledTimes(1);
  });

  it('never reconnects after close()', async () => {
    const { socket } = await openReplaySocket([SERVER_RESTART]);
    await waitForClose();

    socket.close();
    triggerEveryReconnection();

    expect(WebSocket).toHaveBeenCalledTimes(1);
  });
});
