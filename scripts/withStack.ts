// Usage: withStack.ts [--preview] <command> [arguments]. Runs the command against the test stack.
import { runOnTestStack } from './runOnTestStack';

const args = process.argv.slice(2);
const needsPreview = args[0] === '--preview';
const command = needsPreview ? args.slice(1) : args;

void runOnTestStack([command], { needsPreview }).then((hasPassed) => {
  process.exit(hasPassed ? 0 : 1);
});
