import { json, Router } from 'express';
import { z } from 'zod';
import { createValidator } from '../src/middlewares/validation.js';
import {
  createQueryNumberSchema,
  latitudeSchema,
  longitudeSchema,
} from '../src/schemas/commonSchemas.js';
import { createBaseMap, findNearestCity } from './sampleCity/index.js';
import { TEST_LOGINS } from './settings.js';
import { SCENARIOS } from './simulator/scenarios.js';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const MAX_ADVANCE_SECONDS = 365 * 24 * 60 * 60;

const validateScenario = createValidator({ body: z.object({ scenario: z.enum(SCENARIOS) }) });
const validateSeconds = createValidator({
  body: z.object({ seconds: z.number().min(0).max(MAX_ADVANCE_SECONDS) }),
});
const validatePoint = createValidator({
  query: z.object({
    lat: createQueryNumberSchema(latitudeSchema),
    lon: createQueryNumberSchema(longitudeSchema),
  }),
});

/**
 * Creates the `/dev/*` routes, which exist only for clients on this machine.
 * @param {object} dependencies
 * @param {import('./localServer.js').LocalServer} dependencies.server
 * @param {import('./simulator/dispatchSimulator.js').DispatchSimulator} dependencies.simulator
 * @param {import('../src/domain/serviceArea.js').City[]} dependencies.cities
 * @returns {Router}
 */
export function createDevRouter({ server, simulator, cities }) {
  const { clock, outbox } = server;

  function sendState(req, res) {
    const lastSms = outbox.smsMessages.at(-1);
    res.json({
      time: clock.getCurrentTime(),
      scenario: simulator.getScenario(),
      scenarios: SCENARIOS,
      testLogins: TEST_LOGINS,
      lastSms: lastSms ? { phoneE164: lastSms.phoneE164, code: lastSms.code } : null,
    });
  }

  function selectScenario(req, res) {
    simulator.setScenario(req.input.body.scenario);
    sendState(req, res);
  }

  async function advanceClock(req, res) {
    clock.advanceSeconds(req.input.body.seconds);
    await server.processDeadlines();
    await server.sendHeartbeats();
    res.json({ time: clock.getCurrentTime() });
  }

  function sendOutbox(req, res) {
    res.json({ smsMessages: outbox.smsMessages, pushMessages: outbox.pushMessages });
  }

  function sendBaseMap(req, res) {
    res.json(createBaseMap(findNearestCity(cities, req.input.query)));
  }

  return Router()
    .use(skipUnlessLoopback, json())
    .get('/state', sendState)
    .put('/scenario', validateScenario, selectScenario)
    .post('/clock/advance', validateSeconds, advanceClock)
    .get('/outbox', sendOutbox)
    .get('/base-map', validatePoint, sendBaseMap);
}

// Checks the socket's address, because `req.ip` follows X-Forwarded-For.
function skipUnlessLoopback(req, res, next) {
  next(LOOPBACK_ADDRESSES.includes(req.socket.remoteAddress) ? undefined : 'router');
}
