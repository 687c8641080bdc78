// An SMTP server on loopback for tests. It prints its port, and saves each accepted message as a JSON file.
// Usage: node smtp_server.mjs OUTPUT_DIRECTORY USERNAME PASSWORD
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

const REPLY_CODES_BY_LOCAL_PART = { refused: 550, deferred: 451 };
const [outputDirectory, expectedUsername, expectedPassword] = process.argv.slice(2);
let messageCount = 0;

const server = new SMTPServer({
  disabledCommands: ["STARTTLS"],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth({ username, password }, session, callback) {
    const isValid = username === expectedUsername && password === expectedPassword;
    callback(isValid ? null : new Error("username or password is incorrect"), { user: username });
  },
  onRcptTo({ address }, session, callback) {
    const responseCode = REPLY_CODES_BY_LOCAL_PART[address.split("@")[0]];
    callback(responseCode && Object.assign(new Error(`address=${address} is not accepted`), { responseCode }));
  },
  async onData(stream, { envelope }, callback) {
    const message = { recipients: envelope.rcptTo.map(({ address }) => address), source: await text(stream) };
    messageCount += 1;
    await writeFile(
      path.join(outputDirectory, `${String(messageCount).padStart(6, "0")}.json`),
      JSON.stringify(message),
    );
    callback();
  },
});

const listener = server.listen(0, "127.0.0.1", () => console.log(listener.address().port));
