import { DataError } from './dataFiles';
import { chooseDataFolder } from './dataFolder';

/** Runs a build on the chosen data folder, and explains a fault in its data. */
export async function runOnDataFolder(build: (dataFolder: string) => Promise<void>): Promise<void> {
  try {
    await build(chooseDataFolder(process.env.SEOUL_DATA_DIR));
  } catch (error) {
    if (!(error instanceof DataError)) throw error;
    console.error(`${error.message}\ndocs/map.md describes the data folder.`);
    process.exitCode = 1;
  }
}
