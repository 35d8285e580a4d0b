import { range, sortBy } from "es-toolkit";
import { expect } from "vitest";
import { createMemoryStorage } from "@/dev/devices/memory-storage";
import { createSeededRandom } from "@/domain/random";
import { MAX_NOTES_LENGTH } from "@/domain/records";
import { UserFacingError } from "@/domain/user-facing-error";
import { createApiClient } from "@/services/api/api-client";
import { ApiError } from "@/services/api/api-error";
import { openLocalDatabase } from "@/services/database/local-database";
import { createRecordSync } from "@/services/sync/record-sync";
import { buildGrave, buildPerson } from "@/test/support/record-builders";

const DAY_MS = 86_400_000;
const STEP_COUNT = 80;
/** Few ids, so that devices often edit the same record. */
const IDS_PER_TABLE = 8;
const BUILDERS = { graves: buildGrave, people: buildPerson };
const TABLE_NAMES = Object.keys(BUILDERS);

function getRecordId(tableName, index) {
  return `00000000-0000-4000-8000-${TABLE_NAMES.indexOf(tableName)}${String(index).padStart(11, "0")}`;
}

/** Injected faults surface as storage and connection errors. Any other error is a defect. */
function ignoreInjectedFault(error) {
  if (!(error instanceof UserFacingError) || error instanceof ApiError) {
    throw error;
  }
}

/**
 * Runs random edits and faults on three devices of one account, then lets them sync undisturbed.
 * Returns each device's records, and every version that a device saved.
 */
export async function runSimulation(seed, server, token) {
  const getRandom = createSeededRandom(seed);
  const pickItem = (items) => items[Math.floor(getRandom() * items.length)];
  const savedVersions = [];
  const sentRequests = [];
  let editCount = 0;

  async function deliverRequest({ headers, body }) {
    const response = await fetch(`${server.url}/sync`, {
      method: "POST",
      headers: { ...headers, Connection: "close" },
      body,
    });
    expect(response.status).toBe(200);
    return new Response(await response.text());
  }

  const dropConnection = () => Promise.reject(new TypeError("Network request failed"));
  const transports = [
    deliverRequest,
    deliverRequest,
    dropConnection,
    (request) => deliverRequest(request).then(dropConnection),
    (request) => deliverRequest(request).then(() => deliverRequest(request)),
    async (request, device) => {
      const response = await deliverRequest(request);
      await editRecords(device);
      return response;
    },
  ];

  async function startDevice(device) {
    const getNowMs = () => server.clock.getNow().getTime() + device.clockSkewMs;
    function sendRequest(_url, request) {
      sentRequests.push(request);
      return (device.hasFaults ? pickItem(transports) : deliverRequest)(request, device);
    }
    const api = createApiClient(
      { network: { apiUrl: "", fetch: sendRequest }, isOnline: () => true },
      { authorize: (send) => send(token) },
    );
    device.storage.remainingWriteCount = Infinity;
    device.database = await openLocalDatabase({ storage: device.storage, keyPrefix: "account/", getNowMs });
    device.recordSync = createRecordSync({ database: device.database, api, getNowMs }, async () => {});
    // A commit that a kill interrupted may have been completed from the journal.
    collectSavedVersions(device);
    return device;
  }

  function collectSavedVersions({ database }) {
    savedVersions.push(...Array.from(database.iterateUnsynced(), ([, record]) => record));
  }

  async function commitTransaction(device, transaction) {
    await device.database.commit(transaction);
    collectSavedVersions(device);
  }

  function pickRecordId(tableName) {
    return getRecordId(tableName, pickItem(range(IDS_PER_TABLE)));
  }

  function editRecords(device) {
    const notes = `Edit ${++editCount}`;
    const entries = TABLE_NAMES.map((name) => [name, [BUILDERS[name]({ id: pickRecordId(name), notes })]]);
    return commitTransaction(device, { save: Object.fromEntries(entries) });
  }

  function editMoreThanOnePage(device) {
    const notes = `Edit ${++editCount}`.padEnd(MAX_NOTES_LENGTH, "x");
    const people = range(IDS_PER_TABLE).map((index) => buildPerson({ id: getRecordId("people", index), notes }));
    return commitTransaction(device, { save: { people } });
  }

  /** Nothing edits this record again, so no later version can hide its loss. */
  function addUniqueRecord(device) {
    const person = buildPerson({ id: getRecordId("people", IDS_PER_TABLE + ++editCount) });
    return commitTransaction(device, { save: { people: [person] } });
  }

  function deleteRecord(device) {
    const tableName = pickItem(TABLE_NAMES);
    return commitTransaction(device, { delete: { [tableName]: [pickRecordId(tableName)] } });
  }

  function syncDevice(device) {
    return device.recordSync.syncRecords();
  }

  async function killBetweenWrites(device) {
    device.storage.remainingWriteCount = pickItem(range(12));
    await pickItem([editRecords, syncDevice, syncDevice])(device).catch(ignoreInjectedFault);
    await startDevice(device);
  }

  async function deliverOldRequest() {
    if (sentRequests.length > 0) {
      await deliverRequest(pickItem(sentRequests));
    }
  }

  const weightedSteps = [
    [editRecords, 20],
    [addUniqueRecord, 10],
    [editMoreThanOnePage, 1],
    [deleteRecord, 14],
    [syncDevice, 20],
    [killBetweenWrites, 10],
    [deliverOldRequest, 4],
    [server.restart, 1],
  ].flatMap(([step, weight]) => Array(weight).fill(step));

  const devices = await Promise.all(
    [-DAY_MS, 0, DAY_MS].map((clockSkewMs) =>
      startDevice({ storage: createMemoryStorage(), clockSkewMs, hasFaults: true }),
    ),
  );
  for (let index = 0; index < STEP_COUNT; index++) {
    // A clock that often stands still produces equal timestamps.
    server.clock.advance(pickItem([0, 0, 0, 1, 5000, DAY_MS / 4]));
    await pickItem(weightedSteps)(pickItem(devices)).catch(ignoreInjectedFault);
  }
  for (const device of [...devices, ...devices]) {
    device.hasFaults = false;
    await syncDevice(device);
  }
  await Promise.all(devices.map(startDevice));

  const deviceStates = devices.map(({ database }) => ({
    records: sortBy(
      TABLE_NAMES.flatMap((name) => database.records.getState()[name].list()),
      ["id"],
    ),
    unsyncedCount: database.countUnsynced(),
  }));
  return { deviceStates, savedVersions };
}
