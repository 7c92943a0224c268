function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      // The fake API is a real HTTP server, which only the Node build of axios can reach.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|standard-navigation|@gorhom|@shopify|flatqueue))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

// Times must show in the venue's zone wherever the phone is.
process.env.TZ = 'Asia/Tokyo';

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // Each test file loads the whole app, so a worker is restarted once it has grown this large.
  workerIdleMemoryLimit: '2GB',
  // The first render of a test file transforms every route.
  testTimeout: 180_000,
};
