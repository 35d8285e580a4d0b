import { createEmail, createSavedUser, PASSWORD, requestCode } from "../support/test-client";
import { ANY_ACCOUNT, EVERYONE } from "./statuses";

export const accountRules = [
  { route: "GET /health", statuses: EVERYONE },
  { route: "POST /auth/guest", statuses: EVERYONE },
  {
    route: "POST /auth/refresh",
    statuses: EVERYONE,
    prepareRequest: async ({ server }) => ({ body: (await server.createGuest()).session }),
  },
  {
    route: "POST /auth/code",
    statuses: EVERYONE,
    prepareRequest: ({ owner }) => ({ body: { email: owner.user.email, purpose: "reset" } }),
  },
  {
    route: "POST /auth/link",
    statuses: { nobody: 401, guest: 200, otherUser: 422, owner: 422 },
    async prepareRequest({ server }) {
      return { body: { googleIdToken: await server.googleIssuer.signIdToken({ sub: createEmail() }) } };
    },
  },
  {
    route: "POST /auth/sign-in",
    statuses: EVERYONE,
    async prepareRequest({ server }) {
      const { email } = (await createSavedUser(server.url)).user;
      return { body: { email, password: PASSWORD } };
    },
  },
  {
    route: "POST /auth/reset-password",
    statuses: EVERYONE,
    async prepareRequest({ server }) {
      const { email } = (await createSavedUser(server.url)).user;
      return { body: { email, password: PASSWORD, code: await requestCode(server.url, email, "reset") } };
    },
  },
  { route: "POST /auth/sign-out", statuses: ANY_ACCOUNT },
  { route: "GET /me", statuses: ANY_ACCOUNT },
  { route: "PATCH /me", statuses: ANY_ACCOUNT, prepareRequest: () => ({ body: { displayName: "Elena" } }) },
  { route: "DELETE /me", statuses: ANY_ACCOUNT },
];
