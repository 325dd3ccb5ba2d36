import { formatProgramme } from './formatProgramme';
import { OptionError, parseOptions } from './options';
import { runProgramme } from './runProgramme';

try {
  const options = parseOptions(process.argv.slice(2));
  console.log(formatProgramme(runProgramme(options), options));
} catch (error) {
  if (!(error instanceof OptionError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
