import { runCommand } from '../../src/operator/commands';
import { market } from './market';

export const operator = (...args) => runCommand(market.deps, args);
