import { develop } from './develop';
import { memoryDatabase } from './memory/database';
import { exitOnSetUpProblem } from './setUpProblems';
import { memoryFileStore } from './standIns/memoryFileStore';

await develop(memoryDatabase(), memoryFileStore(new Map())).catch(exitOnSetUpProblem);
