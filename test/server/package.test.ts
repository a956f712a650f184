import { execFile } from "node:child_process";
import { cpSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import { ROOT } from "@/scripts/processes";

import { aSet } from "./support/items";
import { launchServer } from "./support/launch";
import { cleanUp, scratchFolder } from "./support/scratch";

const GENERATED = ["node_modules", "dist", "data"];

const npm = async (cwd, ...args) => {
  const flags = ["--prefix", cwd, "--prefer-offline", "--no-audit"];
  return (await promisify(execFile)("npm", [...args, ...flags], { cwd }))
    .stdout;
};

afterAll(cleanUp);

test("the server builds with nothing of the app, and runs from its packed archive", async () => {
  const source = scratchFolder();
  for (const folder of ["server", "contract"]) {
    cpSync(path.join(ROOT, folder), path.join(source, folder), {
      recursive: true,
      filter: (file) => !GENERATED.includes(path.basename(file)),
    });
  }
  const server = path.join(source, "server");
  await npm(server, "ci", "--ignore-scripts", "--include=dev");
  await npm(server, "run", "typecheck");
  const archive = (await npm(server, "pack", "--silent")).trim();

  // Linking the SQLite driver that is already built saves compiling it again.
  const home = scratchFolder();
  await npm(
    home,
    "install",
    "--ignore-scripts",
    path.join(server, archive),
    path.join(ROOT, "server/node_modules/better-sqlite3"),
  );

  const command = path.join(home, "node_modules/.bin/setchalk-server");
  const { api } = await launchServer({}, command);
  const phone = await api.signUp();
  await phone.pushAll([aSet()]);
  expect(await phone.pullAll()).toHaveLength(1);
}, 600_000);
