import AsyncStorage from "@react-native-async-storage/async-storage";

import { createChunkedStorage } from "../chunked-storage";

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const LARGE_VALUE = Array.from({ length: 800_000 }, (_, index) => `€${index}`).join("");

const storage = createChunkedStorage("test:");

function writeValue(value: string | null) {
  return storage.writeValues(new Map([['[{"id":"a"}]', value]]));
}

async function readValues() {
  return [...(await storage.readValues()).values()];
}

async function readRows() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, row]) => row);
}

it("keeps every row under Android's size limit", async () => {
  await writeValue(LARGE_VALUE);

  const rowSizes = (await readRows()).map((row) => Buffer.byteLength(row));

  expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

it("joins more than ten chunks in order", async () => {
  await writeValue(LARGE_VALUE);

  expect(await readValues()).toEqual([LARGE_VALUE]);
});

it("never splits a surrogate pair between rows", async () => {
  await writeValue(`a${"🚗".repeat(300_000)}`);

  const rows = await readRows();

  expect(rows.map((row) => row.isWellFormed())).toEqual([true, true]);
});

it("leaves no chunk of a longer value that it replaced", async () => {
  await writeValue(LARGE_VALUE);

  await writeValue("short");

  expect(await readRows()).toEqual(["short"]);
});

it("removes a value that is set to null", async () => {
  await writeValue("text");

  await writeValue(null);

  expect(await readValues()).toEqual([]);
});
