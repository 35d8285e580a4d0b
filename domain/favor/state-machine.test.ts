import fc from "fast-check";
import { expect, test } from "vitest";
import { applyEvent, applyTimers, FAVOR_STATUSES } from "./state-machine";

const getTimeAtHour = (hour) => new Date(Date.UTC(2026, 10, 1, hour)).toISOString();

function buildFavor(status, deadlineHour) {
  return {
    status,
    requesterId: "requester",
    helperId: status === "open" ? null : "helper",
    statusChangedAt: getTimeAtHour(0),
    deadline: getTimeAtHour(deadlineHour),
  };
}

test.each([
  ["open", 100, 99, "open"],
  ["open", 100, 100, "expired"],
  ["accepted", 100, 47, "accepted"],
  ["accepted", 100, 48, "open"],
  ["accepted", 100, 100, "expired"],
  ["accepted", 30, 30, "expired"],
  ["accepted", 48, 48, "expired"],
  ["proof_submitted", 30, 71, "proof_submitted"],
  ["proof_submitted", 30, 72, "completed"],
  ["disputed", 30, 1000, "disputed"],
  ["cancelled", 30, 1000, "cancelled"],
])("%s with its deadline at hour %d is, at hour %d, %s", (status, deadlineHour, hour, expectedStatus) => {
  expect(applyTimers(buildFavor(status, deadlineHour), getTimeAtHour(hour)).status).toBe(expectedStatus);
});

test("a favor that returns to open has no helper", () => {
  expect(applyTimers(buildFavor("accepted", 100), getTimeAtHour(48)).helperId).toBeNull();
});

test("applying the timers late gives the same state as applying them often", () => {
  const hours = fc.array(fc.nat(200), { minLength: 1 }).map((values) => values.toSorted((left, right) => left - right));
  fc.assert(
    fc.property(fc.constantFrom(...FAVOR_STATUSES), fc.nat(200), hours, (status, deadlineHour, checkHours) => {
      const favor = buildFavor(status, deadlineHour);
      const times = checkHours.map(getTimeAtHour);
      expect(times.reduce(applyTimers, favor)).toEqual(applyTimers(favor, times.at(-1)));
    }),
  );
});

test("an event that the status does not allow throws", () => {
  expect(() => applyEvent(buildFavor("expired", 0), "accept", getTimeAtHour(1))).toThrow('status "expired"');
});
