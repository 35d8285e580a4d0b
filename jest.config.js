const UNTRANSPILED_PACKAGES =
  "@?react-native|@?expo|@rnmapbox|@shopify|standard-navigation|uniwind|supercluster|kdbush";

module.exports = {
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.phone.test.{ts,tsx}"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    clearMocks: true,
  })),
};
