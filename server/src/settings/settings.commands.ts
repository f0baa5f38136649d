// SEAM
import type { Command } from '../operator/command';

export const settingsCommands: Command[] = [];
