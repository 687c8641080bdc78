// Runs the Python of the server's virtual environment in server/, with this script's arguments.
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

const serverDirectory = path.resolve(import.meta.dirname, "../server");
const pythonPath = path.join(serverDirectory, ".venv/bin/python");

if (!existsSync(path.join(serverDirectory, ".venv/bin/uvicorn"))) {
  console.error(
    "The server's packages are not installed in server/.venv. Run:\n" +
      "  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt",
  );
  process.exit(1);
}

const { status } = spawnSync(pythonPath, process.argv.slice(2), { cwd: serverDirectory, stdio: "inherit" });
process.exit(status ?? 1);
