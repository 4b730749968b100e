// Preloaded into the command line: kills it `KILL_POINT` (before or after) an exported file gets its name.
const fileSystem = require('node:fs/promises');

const { rename } = fileSystem;

fileSystem.rename = async (sourcePath, targetPath) => {
  if (!targetPath.endsWith('.xml')) {
    return rename(sourcePath, targetPath);
  }
  if (process.env.KILL_POINT === 'after') {
    await rename(sourcePath, targetPath);
  }
  process.kill(process.pid, 'SIGKILL');
};
