import { escapeRegExp } from "es-toolkit";

/** A card's label starts with the person's name and a comma. */
export function getCard(phone, name) {
  return phone.page.getByRole("button", { name: new RegExp(`^${escapeRegExp(name)},`) });
}

export function getFocusCard(phone) {
  return phone.page.getByRole("button", { name: /, centre of the tree/ });
}

/** Saves `records` and opens the tree on `person`. */
export async function openTree(phone, records, person = records.people[0]) {
  await phone.saveRecords(records);
  await phone.pushRoute(`/tree/${person.id}`);
  await getFocusCard(phone).waitFor();
}

export async function setGenerations(phone, { up, down }) {
  await phone.pressButton("Tree options");
  for (const [name, count] of Object.entries({ "Generations above": up, "Generations below": down })) {
    await phone.page
      .getByRole("radiogroup", { name })
      .getByRole("radio", { name: String(count) })
      .click();
  }
  await phone.pressButton("Close");
}
