const { join } = require('node:path');
const { projects, ...shared } = require('../../jest.config');

module.exports = {
  ...shared,
  // A real page needs real timers, and a session that is signed in always has one running.
  forceExit: true,
  projects: projects.map((project) => ({
    ...project,
    rootDir: join(__dirname, '../..'),
    testMatch: ['<rootDir>/test/bridge/*.test.tsx'],
  })),
};
