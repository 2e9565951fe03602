import type { Command } from 'commander';

// SKELETON
export function registerMapImportCommands(_program: Command): void {}
