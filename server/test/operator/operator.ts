import { runCommand } from '../../src/operator/commands';
import { market } from '../support/market';

export const operator = (...args) => runCommand(market.deps, args);
