import { parseArgs } from 'node:util';
import { connectFirestore } from './connectFirestore';
import { runCommand } from './runCommand';
import { setRole } from './setRole';

runCommand(async () => {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { project: { type: 'string' } } });
  const [handleText, roleText, ...extraArguments] = positionals;
  if (!handleText || !roleText || extraArguments.length > 0) {
    throw new Error('Usage: npm run set:role -- HANDLE ROLE [--project PROJECT_ID]');
  }

  const handle = await setRole(connectFirestore(values.project), handleText, roleText);
  console.log(`@${handle} now has the role ${roleText}.`);
});
