import "./native-module-mocks";
import "@/main";
import { randomUUID } from "node:crypto";
import { act, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppServicesContext } from "@/hooks/use-app-services";
import { mount } from "@/mount";
import { startAppServices } from "@/services/app-services";
import { buildCemetery, buildGrave, buildPerson, buildRelation, getPositionAt } from "../support/record-builders";

// `mount` needs Metro's require.context, so the test starts the services on the adapters that main.ts passed to it.
jest.mock("@/mount", () => ({ mount: jest.fn() }));
// The services start timers that last as long as the app.
jest.useFakeTimers();
const appServices = startAppServices(mount.mock.calls[0][0]);

// The Reanimated mock that expo-router's testing library installs lacks several hooks that the app uses.
Object.assign(jest.requireMock("react-native-reanimated"), jest.requireActual("react-native-reanimated"));

const cemetery = buildCemetery();
const grave = buildGrave({ cemeteryId: cemetery.id, ...getPositionAt(0, 40) });
const person = buildPerson({ graveId: grave.id, birthDate: "1931", deathDate: "2004" });
const parent = buildPerson({ givenName: "Carmen", familyName: "Ortega" });
const trip = {
  id: randomUUID(),
  cemeteryId: cemetery.id,
  plannedFor: "2027-11-01",
  status: "active",
  stops: [{ graveId: grave.id, state: "pending" }],
};

function ServicesProvider({ children }) {
  return <AppServicesContext value={appServices}>{children}</AppServicesContext>;
}

/** Jest has no layout pass, and the map and the tree mount only after one. */
async function emitLayoutEvents() {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } }, persist() {} };
  const views = screen.container.queryAll((view) => view.type === "View" && view.props.onLayout);
  await act(() => views.forEach((view) => view.props.onLayout(event)));
}

beforeAll(async () => {
  const { database } = await appServices.accounts.continueAsGuest();
  const relations = [buildRelation("parent", parent, person)];
  await database.commit({
    save: { cemeteries: [cemetery], graves: [grave], people: [person, parent], relations, trips: [trip] },
  });
});

afterAll(async () => {
  await appServices.accounts.getOpenAccount().close();
  appServices.queryClient.clear();
});

test.each([
  ["Graves", "/", "Reyes"],
  ["Add grave", "/grave/new", /^Within 5 m/],
  ["Grave", `/grave/${grave.id}`, "Oak Hill Cemetery · 40 m away"],
  ["Cemetery", `/cemetery/${cemetery.id}`, "Public cemetery"],
  ["People", "/people", "Carmen Ortega"],
  ["Person", `/person/${person.id}`, "Carmen Ortega"],
  ["Family tree", `/tree/${person.id}`, /^Carmen/],
  ["Trips", "/trips", "Oak Hill Cemetery"],
  ["Trip", `/trip/${trip.id}`, "Ana Reyes"],
  ["Visit", `/visit/${trip.id}`, "Compass unavailable"],
  ["Favors", "/favors", "Save account"],
  ["Save account", "/sign-in", "Send code"],
  ["Settings", "/settings", "Save account"],
])("%s renders without a console error", async (_name, initialUrl, expectedText) => {
  const consoleError = jest.spyOn(console, "error");
  await renderRouter("./app", { initialUrl, wrapper: ServicesProvider });
  await emitLayoutEvents();
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(consoleError).not.toHaveBeenCalled();
});
