import { runInApp } from './run';

const { exitCode = 1 } = await runInApp({ reject: false })`expo start ${process.argv.slice(2)}`;
process.exitCode = exitCode;
