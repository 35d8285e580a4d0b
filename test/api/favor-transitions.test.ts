import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { FAVOR_ACTIONS, FAVOR_ROLES, FAVOR_STATUSES } from "@/domain/favor";
import { advanceHours, createFavorScenario, getFavor, listInboxTitles, sendAction } from "./support/favors";
import { describeOnEachStorage } from "./support/test-server";

/** Every other combination of status, role and action is refused. An open favor has no helper. */
const ALLOWED = [
  { status: "open", role: "visitor", action: "accept", expectedStatus: "accepted" },
  { status: "open", role: "requester", action: "cancel", expectedStatus: "cancelled" },
  { status: "accepted", role: "helper", action: "release", expectedStatus: "open" },
  { status: "accepted", role: "helper", action: "submit", expectedStatus: "proof_submitted" },
  { status: "proof_submitted", role: "requester", action: "confirm", expectedStatus: "completed" },
  { status: "proof_submitted", role: "requester", action: "report", expectedStatus: "disputed" },
];

const STATUS_ROLE_PAIRS = FAVOR_STATUSES.flatMap((status) => FAVOR_ROLES.map((role) => ({ status, role }))).filter(
  ({ status, role }) => status !== "open" || role !== "helper",
);

function listRefusedActions(status, role) {
  const allowedActions = ALLOWED.filter((row) => row.status === status && row.role === role).map((row) => row.action);
  return FAVOR_ACTIONS.filter((action) => !allowedActions.includes(action));
}

function getExpectedRefusal(status, role, action) {
  if (role === "visitor" && status !== "open") {
    return 404;
  }
  return ALLOWED.some((row) => row.status === status && row.action === action) ? 403 : 422;
}

describeOnEachStorage("favor transitions", (server) => {
  test.each(ALLOWED)("$status: the $role may $action", async ({ status, role, action, expectedStatus }) => {
    const scenario = await createFavorScenario(server, status);
    const response = await sendAction(scenario[role], scenario.favorId, action);
    expect(response.body.favor.status).toBe(expectedStatus);
  });

  test.each(STATUS_ROLE_PAIRS)("$status: every other action of the $role is refused", async ({ status, role }) => {
    const scenario = await createFavorScenario(server, status);
    for (const action of listRefusedActions(status, role)) {
      const response = await sendAction(scenario[role], scenario.favorId, action);
      expect(response.status, action).toBe(getExpectedRefusal(status, role, action));
    }
    expect((await getFavor(scenario.requester, scenario.favorId)).status).toBe(status);
  });

  test("twenty helpers who accept at once leave one winner", async () => {
    const { requester, favorId } = await createFavorScenario(server);
    const helpers = await Promise.all(range(20).map(() => server.createUser()));
    const responses = await Promise.all(helpers.map((helper) => sendAction(helper, favorId, "accept")));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(404)]);
    expect(await listInboxTitles(requester)).toEqual(["Your favor was accepted"]);
  });

  test("of a simultaneous accept and cancel, exactly one succeeds", async () => {
    const { requester, visitor, favorId } = await createFavorScenario(server);
    const responses = await Promise.all([
      sendAction(visitor, favorId, "accept"),
      sendAction(requester, favorId, "cancel"),
    ]);
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  const TIMERS = [
    { status: "open", hourCount: 8 * 24, expectedStatus: "expired", expectedTitle: "Your favor has expired" },
    { status: "accepted", hourCount: 48, expectedStatus: "open", expectedTitle: "Your favor is open again" },
    { status: "accepted", hourCount: 8 * 24, expectedStatus: "expired", expectedTitle: "Your favor has expired" },
    { status: "proof_submitted", hourCount: 72, expectedStatus: "completed", expectedTitle: "Your favor is complete" },
  ];

  test.each(TIMERS)("$status reads as $expectedStatus after $hourCount h, before any maintenance", async (timer) => {
    const { requester, favorId } = await createFavorScenario(server, timer.status);
    await advanceHours(server, timer.hourCount, [requester]);
    expect((await getFavor(requester, favorId)).status).toBe(timer.expectedStatus);
  });

  test.each(TIMERS)("maintenance announces that $status became $expectedStatus", async (timer) => {
    const { requester } = await createFavorScenario(server, timer.status);
    await advanceHours(server, timer.hourCount, [requester]);
    await server.runMaintenance();
    expect((await listInboxTitles(requester))[0]).toBe(timer.expectedTitle);
  });

  test.each([
    { status: "open", hourCount: 8 * 24, role: "visitor", action: "accept", expectedCode: 404 },
    { status: "accepted", hourCount: 47.99, role: "helper", action: "submit", expectedCode: 200 },
    { status: "accepted", hourCount: 48, role: "helper", action: "submit", expectedCode: 422 },
    { status: "accepted", hourCount: 48, role: "visitor", action: "accept", expectedCode: 200 },
    { status: "proof_submitted", hourCount: 71.99, role: "requester", action: "report", expectedCode: 200 },
    { status: "proof_submitted", hourCount: 72, role: "requester", action: "report", expectedCode: 422 },
  ])("$status for $hourCount h: $action answers $expectedCode, before any maintenance", async (row) => {
    const scenario = await createFavorScenario(server, row.status);
    await advanceHours(server, row.hourCount, [scenario[row.role]]);
    expect((await sendAction(scenario[row.role], scenario.favorId, row.action)).status).toBe(row.expectedCode);
  });
});
