import { readDatabaseUrl } from './config.js';
import { withConnection } from './db/connection.js';
import { enqueueAccountDeletion } from './features/account/deletionRequests.js';
import { importAddresses } from './features/geocoding/importing/importAddresses.js';
import { setRole } from './features/users/setRole.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage:
  npm run admin -- set-role EMAIL ROLE
  npm run admin -- delete-account EMAIL keep-content|delete-content
  npm run admin -- import-addresses FILE...`;

const parseCommand = ([commandName, ...args]) => {
  if (commandName === 'set-role' && args.length === 2) {
    const [email, role] = args;
    return async (db) => {
      await setRole(db, email, role);
      console.log(`${email} now has the role ${role}.`);
    };
  }
  if (commandName === 'delete-account' && args.length === 2) {
    const [email, contentOption] = args;
    if (!['keep-content', 'delete-content'].includes(contentOption)) throw new Error(USAGE);
    return async (db) => {
      await enqueueAccountDeletion(db, email, contentOption === 'delete-content');
      console.log(`The deletion of ${email} is queued. A running server performs it at once.`);
    };
  }
  if (commandName === 'import-addresses' && args.length > 0) {
    return (db) => importAddresses(db, args, console.log);
  }
  throw new Error(USAGE);
};

await runCommand(async () => {
  const command = parseCommand(process.argv.slice(2));
  await withConnection(readDatabaseUrl(process.env), command);
});
