// With both E2E_APP_PORT and E2E_SERVER_PORT set, the tests use a running `npm run dev` instead of starting servers.
const usesRunningServers = Boolean(process.env.E2E_APP_PORT && process.env.E2E_SERVER_PORT);
const APP_PORT = process.env.E2E_APP_PORT ?? "8181";
const SERVER_PORT = process.env.E2E_SERVER_PORT ?? "8100";

module.exports = {
  usesRunningServers,
  APP_PORT,
  SERVER_PORT,
  APP_URL: `http://localhost:${APP_PORT}`,
  SERVER_URL: `http://localhost:${SERVER_PORT}`,
};
