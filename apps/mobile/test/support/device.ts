/** With Android's limit: a value over 2 MB is saved, and then can't be read. */
function memoryStorage(values = new Map()) {
  return {
    values,
    async get(key) {
      if (Buffer.byteLength(values.get(key) ?? "") > 2_000_000)
        throw new Error("Row too big to fit into CursorWindow");
      return values.get(key) ?? null;
    },
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
    keys: async () => [...values.keys()],
    exclusively: (_name, work) => work(),
    onExternalChange: () => () => {},
  };
}

/** Starts unpaired. `print.mock.calls` holds each job's tags and pairing. */
function createMockPrinter() {
  let pairing = null;
  return {
    pairing: async () => pairing,
    setPairing: async (newPairing) => void (pairing = newPairing),
    choose: async () => ({ name: "Brother QL" }),
    print: jest.fn(async () => {}),
  };
}

/** A device that only keeps what it is given. Pass the same one to `launch` twice to restart the app. */
export function testDevice(overrides = {}) {
  return {
    crashes: { record: jest.fn() },
    files: {
      share: jest.fn(async () => {}),
      shareFrom: jest.fn(async () => true),
      pick: jest.fn(async () => undefined),
    },
    network: { onChange: () => () => {} },
    photos: {
      mayUseLibrary: jest.fn(async () => true),
      pick: jest.fn(async () => "file:///cache/picked.jpg"),
      measure: async (uri) => ({ uri, width: 3000, height: 4000 }),
      finish: jest.fn(async () => new Uint8Array([0xff, 0xd8, 0xff])),
      discardFile: jest.fn(),
    },
    push: {
      register: jest.fn(async () => null),
      onReceive: jest.fn(() => () => {}),
      unregister: jest.fn(async () => {}),
    },
    printer: createMockPrinter(),
    secrets: memoryStorage(),
    storage: memoryStorage(),
    texting: {
      ability: async () => "group",
      compose: jest.fn(async () => "sent"),
      copy: jest.fn(async () => {}),
    },
    ...overrides,
  };
}
