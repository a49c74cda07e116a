afterEach(() => jest.restoreAllMocks());

test("`--phone` leaves the Expo CLI online, so that Expo Go on an iPhone sees its sign-in", () => {
  jest.replaceProperty(process, "env", {});

  expect(require("../../dev/expo").PHONE_TARGET.environment.EXPO_OFFLINE).toBe("0");
});
