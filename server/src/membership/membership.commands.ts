// SEAM
import type { Command } from '../operator/command';

export const membershipCommands: Command[] = [];
