// `npm run dev`: prepares the database, then runs the development server and Expo together.
import { concurrently } from "concurrently";
import { spawnSync } from "node:child_process";
import { networkInterfaces } from "node:os";

const serverPort = process.env.PORT ?? "8000";
const expoPort = process.env.EXPO_PORT ?? "8081";
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
const publicBaseUrl = process.env.PUBLIC_BASE_URL ?? `http://${lanAddress ?? "localhost"}:${serverPort}`;

const preparation = spawnSync(process.execPath, ["scripts/run-python.mjs", "-m", "dev", "prepare"], {
  stdio: "inherit",
});
if (preparation.status !== 0) process.exit(1);

console.log(`
Awning is starting.

  Phone            npm run ios, or npm run android, in another terminal
  Browser preview  http://localhost:${expoPort}
  Store website    ${publicBaseUrl}/s/fern-and-fig
  Sent email       http://localhost:${serverPort}/dev/mailbox

The dark tab on the app's left edge signs in to a demo account.
`);

const { result } = concurrently(
  [
    {
      name: "server",
      command: "node scripts/run-python.mjs -m dev --host 0.0.0.0 --reload",
      env: { PORT: serverPort, PUBLIC_BASE_URL: publicBaseUrl },
    },
    {
      name: "expo",
      command: `expo start dev --dev-client --port ${expoPort}`,
      env: { EXPO_OFFLINE: "1", EXPO_PUBLIC_SERVER_PORT: serverPort },
    },
  ],
  { killOthersOn: ["failure", "success"], prefixColors: ["magenta", "cyan"] },
);
result.catch(() => process.exit(1));
