import { uniq } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { accountRules } from "./access/accounts";
import { favorRules } from "./access/favors";
import { recordRules } from "./access/records";
import { shareRules } from "./access/share";
import { describeOnEachStorage } from "./support/test-server";

/**
 * A rule is `{ route, statuses, prepareRequest? }`. `statuses` holds the expected status for each role.
 * `prepareRequest({ server, owner })` creates what the route needs and returns `{ path?, body? }`.
 */
const RULES = [...accountRules, ...favorRules, ...recordRules, ...shareRules];

const ROLES = ["nobody", "guest", "otherUser", "owner"];

function listRoutes({ features }) {
  const routes = features.flatMap(({ router }) => router.stack.flatMap((layer) => layer.route ?? []));
  return routes.flatMap(({ path, stack }) => stack.map(({ method }) => `${method.toUpperCase()} ${path}`));
}

describeOnEachStorage("access", (server) => {
  const callerFactories = {
    nobody: () => server.anonymous,
    guest: () => server.createGuest(),
    otherUser: () => server.createUser(),
    owner: (owner) => owner,
  };

  test("every route has a rule", () => {
    const ruleRoutes = RULES.map(({ route }) => route);
    expect(uniq(ruleRoutes).sort()).toEqual(uniq(["GET /health", ...listRoutes(server)]).sort());
  });

  describe.each(RULES)("$route", ({ route, statuses, prepareRequest }) => {
    test.each(ROLES.map((role) => [role, statuses[role]]))("answers %s with %d", async (role, expectedStatus) => {
      const [method, routePath] = route.split(" ");
      const owner = await server.createUser();
      const { path = routePath, body } = (await prepareRequest?.({ server, owner })) ?? {};
      const caller = await callerFactories[role](owner);
      const response = await caller.request(method, path, body);
      expect(response.status).toBe(expectedStatus);
      if (role !== "owner") {
        expect(JSON.stringify(response.body)).not.toContain(owner.user.email);
      }
    });
  });
});
