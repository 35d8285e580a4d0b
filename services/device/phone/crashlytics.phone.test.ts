// The library's JavaScript is real. Only the native module behind it is replaced.
let mockNativeModule;
jest.mock("@react-native-firebase/app", () => ({}));
jest.mock("@react-native-firebase/app/dist/module/internal", () => ({
  FirebaseModule: class {
    native = mockNativeModule;
  },
  getOrCreateModularInstance: (Module) => new Module(),
}));

const PRIVATE_TEXT = "Ana Reyes at 38.9125";

beforeEach(() => {
  jest.resetModules();
  mockNativeModule = {
    isCrashlyticsCollectionEnabled: true,
    isErrorGenerationOnJSCrashEnabled: true,
    isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    setAttribute: jest.fn(),
    recordErrorPromise: jest.fn(),
  };
});

/** `nativeReport` is what Crashlytics receives, and `platformError` what React Native's own handler receives. */
function startReporter() {
  const nativeReport = new Promise((resolve) => mockNativeModule.recordErrorPromise.mockImplementation(resolve));
  const platformError = new Promise((resolve) => ErrorUtils.setGlobalHandler(resolve));
  return { ...require("./crashlytics").startCrashlytics(), nativeReport, platformError };
}

test("a reported error is sent with its type and frames, and without its message", async () => {
  const { reportError, nativeReport } = startReporter();
  reportError(new RangeError(PRIVATE_TEXT));
  const report = await nativeReport;
  expect(report.message).toBe("RangeError");
  expect(report.frames[0].file).toContain("crashlytics.phone.test.ts");
  expect(JSON.stringify(report)).not.toContain(PRIVATE_TEXT);
});

test("an uncaught error is sent without its message", async () => {
  const { nativeReport } = startReporter();
  ErrorUtils.getGlobalHandler()(new RangeError(PRIVATE_TEXT), true);
  expect((await nativeReport).message).toBe("RangeError");
});

test("the native crash that follows an uncaught error has no message either", async () => {
  const { platformError } = startReporter();
  ErrorUtils.getGlobalHandler()(PRIVATE_TEXT, true);
  expect((await platformError).message).toBe("Thrown value of type string");
});

test("a build that collects nothing keeps the message of an uncaught error", async () => {
  mockNativeModule.isCrashlyticsCollectionEnabled = false;
  const { platformError } = startReporter();
  ErrorUtils.getGlobalHandler()(new Error(PRIVATE_TEXT), true);
  expect((await platformError).message).toBe(PRIVATE_TEXT);
});

test("importing the adapter does not load Firebase", () => {
  const loadFirebase = jest.fn();
  jest.doMock("@react-native-firebase/crashlytics", loadFirebase);
  require("./crashlytics");
  jest.dontMock("@react-native-firebase/crashlytics");
  expect(loadFirebase).not.toHaveBeenCalled();
});
