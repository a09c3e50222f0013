import AsyncStorage from "@react-native-async-storage/async-storage";

/** Android can't read a row over 2 MB, and one UTF-16 code unit takes up to 3 bytes. */
const MAX_CHUNK_LENGTH = 500_000;

/** A map of strings of any length, kept in AsyncStorage as `<prefix><chunk index>:<name>` rows. */
interface ChunkedStorage {
  readValues: () => Promise<Map<string, string>>;
  /** Writes each entry, or removes it when its value is null. */
  writeValues: (values: Map<string, string | null>) => Promise<void>;
  clearValues: () => Promise<void>;
}

interface ChunkKey {
  key: string;
  name: string;
  chunkIndex: number;
}

export function createChunkedStorage(prefix: string): ChunkedStorage {
  async function listChunkKeys(): Promise<ChunkKey[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(prefix))
      .map((key) => {
        const separatorIndex = key.indexOf(":", prefix.length);
        const chunkIndex = Number(key.slice(prefix.length, separatorIndex));
        return { key, chunkIndex, name: key.slice(separatorIndex + 1) };
      })
      .sort((first, second) => first.chunkIndex - second.chunkIndex);
  }

  return {
    readValues: async () => {
      const chunkKeys = await listChunkKeys();
      const chunks = await Promise.all(chunkKeys.map(({ key }) => AsyncStorage.getItem(key)));
      const values = new Map<string, string>();
      chunkKeys.forEach(({ name }, index) => {
        values.set(name, (values.get(name) ?? "") + (chunks[index] ?? ""));
      });
      return values;
    },

    writeValues: async (values) => {
      const replacedKeys = (await listChunkKeys()).filter(({ name }) => values.has(name));
      await Promise.all(replacedKeys.map(({ key }) => AsyncStorage.removeItem(key)));

      for (const [name, value] of values) {
        for (const [chunkIndex, chunk] of splitIntoChunks(value ?? "").entries()) {
          await AsyncStorage.setItem(`${prefix}${chunkIndex}:${name}`, chunk);
        }
      }
    },
    clearValues: async () => {
      await Promise.all((await listChunkKeys()).map(({ key }) => AsyncStorage.removeItem(key)));
    },
  };
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const lastIndex = startIndex + MAX_CHUNK_LENGTH - 1;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    const endIndex = (text.codePointAt(lastIndex) ?? 0) > 0xffff ? lastIndex : lastIndex + 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}
