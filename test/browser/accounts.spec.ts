import { openSignedInPhone, syncPhone } from "./support/accounts";
import { expect, test } from "./support/fixtures";

test("a grave from another device arrives", async ({ openPhone }) => {
  const { phone, client } = await openSignedInPhone(openPhone);
  const { grave } = await client.saveGrave();
  await syncPhone(phone);
  expect(await phone.listRecords("graves")).toMatchObject([grave]);
});
