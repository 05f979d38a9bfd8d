import { delay, noop } from 'es-toolkit';
import { AppRegistry } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';

import { createFakeLogger } from '../../../test/fakes/fakeLogger';
import { createEventSource } from './createEventSource';
import { encodeNotificationData } from './notificationData';

const PAYLOAD = { category: 'singleDose', title: 'Title', body: 'Body', doseIds: ['a'] };

const createDetail = actionId => ({
  notification: { data: encodeNotificationData({ id: 'id', at: 1, payload: PAYLOAD }) },
  pressAction: actionId && { id: actionId },
});

const setUpHandler = (initialNotification = null) => {
  jest.spyOn(notifee, 'onBackgroundEvent').mockImplementation(noop);
  jest.spyOn(notifee, 'onForegroundEvent').mockImplementation(noop);
  jest
    .spyOn(notifee, 'getInitialNotification')
    .mockResolvedValue(null)
    .mockResolvedValueOnce(initialNotification);
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(noop);
  const handler = jest.fn().mockResolvedValue();
  const systemEventHandler = jest.fn().mockResolvedValue();
  const logger = createFakeLogger();
  const { onAction, onSystemEvent } = createEventSource(logger);
  onAction(handler);
  onSystemEvent(systemEventHandler);
  return {
    handler,
    systemEventHandler,
    logger,
    emitBackgroundEvent: notifee.onBackgroundEvent.mock.lastCall[0],
    emitForegroundEvent: notifee.onForegroundEvent.mock.lastCall[0],
  };
};

const TAKE_EVENT = { type: EventType.ACTION_PRESS, detail: createDetail('take') };

describe.each(['emitBackgroundEvent', 'emitForegroundEvent'])('%s', emitMethod => {
  it.each([
    ['take', EventType.ACTION_PRESS, 'take'],
    ['skip', EventType.ACTION_PRESS, 'skip'],
    ['snooze', EventType.ACTION_PRESS, 'snooze'],
    ['press', EventType.PRESS, 'default'],
    ['deliver', EventType.DELIVERED, undefined],
  ])('passes a %s event to the handler', async (expectedType, type, actionId) => {
    const { handler, [emitMethod]: emitEvent } = setUpHandler();

    await emitEvent({ type, detail: createDetail(actionId) });

    expect(handler.mock.calls).toEqual([[{ type: expectedType, id: 'id', payload: PAYLOAD }]]);
  });

  it.each([
    ['TRIGGER_NOTIFICATION_CREATED', createDetail()],
    ['DISMISSED', createDetail()],
    ['APP_BLOCKED', { blocked: true }],
  ])('ignores %s', async (typeName, detail) => {
    const { handler, [emitMethod]: emitEvent } = setUpHandler();

    await emitEvent({ type: EventType[typeName], detail });

    expect(handler).not.toHaveBeenCalled();
  });

  it('reports a notification that the app displayed itself as display', async () => {
    const { handler, [emitMethod]: emitEvent } = setUpHandler();
    const data = encodeNotificationData({ id: 'id', displayedAt: 1, payload: PAYLOAD });

    await emitEvent({ type: EventType.DELIVERED, detail: { notification: { data } } });

    expect(handler.mock.calls).toMatchObject([[{ type: 'display' }]]);
  });

  it.each(['APP_BLOCKED', 'CHANNEL_BLOCKED'])('reports %s as a system event', async typeName => {
    const { systemEventHandler, [emitMethod]: emitEvent } = setUpHandler();

    await emitEvent({ type: EventType[typeName], detail: { blocked: false } });

    expect(systemEventHandler.mock.calls).toEqual([['blockStateChange']]);
  });

  it('logs a rejection of the handler', async () => {
    const { handler, logger, [emitMethod]: emitEvent } = setUpHandler();
    const error = new Error('disk full');
    handler.mockRejectedValue(error);

    await emitEvent(TAKE_EVENT);
    await delay(0);

    expect(logger.entries).toMatchObject([{ cause: error }]);
  });
});

describe('createEventSource', () => {
  it('passes the headless task of an Android broadcast to the system event handler', async () => {
    const { systemEventHandler } = setUpHandler();
    const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;

    await getTask()({ event: 'boot', taskId: 1 });

    expect(systemEventHandler.mock.calls).toEqual([['boot']]);
  });

  it('keeps a background task alive until the handler has finished', async () => {
    const { handler, emitBackgroundEvent } = setUpHandler();
    const recordCompletion = jest.fn();
    handler.mockImplementation(() => delay(0).then(recordCompletion));

    await emitBackgroundEvent(TAKE_EVENT);

    expect(recordCompletion).toHaveBeenCalled();
  });

  it.each([
    ['take', 'take'],
    ['press', 'default'],
  ])('delivers the %s that started the app', async (expectedType, actionId) => {
    const { handler } = setUpHandler(createDetail(actionId));

    await delay(0);

    expect(handler.mock.calls).toEqual([[{ type: expectedType, id: 'id', payload: PAYLOAD }]]);
  });

  it('clears the initial notification after an action, so that a restart does not repeat it', async () => {
    const { emitBackgroundEvent } = setUpHandler();
    notifee.getInitialNotification.mockClear();

    await emitBackgroundEvent(TAKE_EVENT);

    expect(notifee.getInitialNotification).toHaveBeenCalledTimes(1);
  });
});
