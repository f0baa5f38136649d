import { develop } from './develop';
import { memoryDatabase } from './memory/database';
import { memoryFileStore } from './standIns/memoryFileStore';

await develop(memoryDatabase(), memoryFileStore(new Map()));
